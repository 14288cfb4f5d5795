body {
  @apply flex flex-col bg-scrim;
  color-scheme: dark;
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 32px);
  --panel-space: 0px;
}

body:has(.dev-panel) {
  --panel-space: 412px;
}

body:has(.dev-bar) {
  @apply pt-7;
}

#root {
  min-height: 0;
}

/* On a desktop the app, and each modal that react-native-web adds to the body, is phone-sized. */
@media (min-width: 600px) {
  body {
    padding-right: var(--panel-space);
  }

  #root,
  body > div:has([aria-modal]) {
    @apply m-auto box-content flex-none overflow-hidden rounded-sheet border border-borderStrong;
    width: var(--phone-width);
    height: var(--phone-height);
  }

  /* `contain` makes the frame the containing block of the modal's fixed-position content. */
  body > div:has([aria-modal]) {
    position: fixed;
    inset: 0 var(--panel-space) 0 0;
    contain: paint;
  }

  body:has(.dev-bar) > div:has([aria-modal]) {
    @apply top-7;
  }
}

.dev-panel {
  @apply fixed inset-y-0 my-auto flex flex-col pl-8;
  left: calc(50% + (var(--phone-width) - var(--panel-space)) / 2);
  width: var(--panel-space);
  height: var(--phone-height);
}

.dev-bar {
  @apply fixed inset-x-0 top-0 flex h-7 items-center justify-center gap-1 bg-scrim;
}

.fake-date-input {
  @apply h-14 rounded-field border border-border bg-field px-4 font-medium text-body text-text;
}

.fake-camera {
  @apply absolute inset-0 flex items-center justify-center overflow-hidden;
}

.fake-camera[data-torch='true'] {
  filter: brightness(1.3);
}

.fake-camera-backdrop {
  @apply absolute h-full w-full object-cover;
  transform: scale(1.25);
  filter: blur(32px) brightness(0.6);
}

.fake-camera-photo {
  @apply relative max-h-full max-w-full;
  mask-image: linear-gradient(transparent, black 12%, black 88%, transparent);
}

.map-canvas {
  @apply h-full w-full cursor-grab touch-none;
}

.map-marker {
  @apply pointer-events-none absolute w-max;
  transform: translate(-50%, -50%);
}

.map-marker [role='button'] {
  pointer-events: auto;
}
