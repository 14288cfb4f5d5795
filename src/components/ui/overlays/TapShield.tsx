import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A double tap's second touch comes within 450 ms of the first, and within a thumb's width. */
export const SHIELD_DURATION_MS = 500;
const SHIELD_HEIGHT = 112;

const TapContext = createContext<{ pageY: number } | null>(null);
const ShieldContext = createContext<(pageY: number) => void>(() => {});

/**
 * A button's action often puts another control under the finger, such as the next offer's Accept.
 * Disabling the pressed button would not protect that control, so the tapped area is covered.
 */
export function TapShieldProvider({ children }: PropsWithChildren) {
  const [tap, setTap] = useState<{ pageY: number } | null>(null);
  const [shieldTaps] = useState(() => (pageY: number) => setTap({ pageY }));
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    <ShieldContext value={shieldTaps}>
      <TapContext value={tap}>{children}</TapContext>
    </ShieldContext>
  );
}

/** Returns a function that blocks touches around `pageY` for `SHIELD_DURATION_MS`. */
export function useTapShield(): (pageY: number) => void {
  return use(ShieldContext);
}

/** Each native window renders one, above its content. */
export function TapShield() {
  const tap = use(TapContext);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute inset-x-0"
      style={{ top: tap.pageY - SHIELD_HEIGHT / 2, height: SHIELD_HEIGHT }}
    />
  );
}
