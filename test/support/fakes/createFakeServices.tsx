import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import { createObservable } from '@/dev/fakes/createObservable';
import type { CameraViewProps } from '@/src/services/CameraService';
import type { DateTimePickerProps } from '@/src/services/deviceServices';
import type { MapViewProps } from '@/src/services/MapViewProps';
import { createFakeCoreServices } from './createFakeCoreServices';

function FakeCameraView({ ref, angle, isTorchOn, onReady, onError }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    takePicture: () => Promise.resolve({ uri: `file:///cache/${angle}.jpg` }),
  }));
  useEffect(() => onReady(), [onReady]);
  return <View testID="camera" {...{ isTorchOn, onError }} />;
}

/** A test chooses a date with `fireEvent(getByTestId('date-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-picker" {...props} />;
}

/** A test taps the map with `fireEvent(getByTestId('map'), 'press', coordinates)`. */
function FakeMapView({ markers, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, accessibilityLabel, onPress, content, coordinates }) => (
        <Pressable key={id} aria-label={accessibilityLabel} onPress={onPress} {...{ coordinates }}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeServices() {
  const incomingUrl = createObservable('');
  return {
    ...createFakeCoreServices(),
    camera: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      pickFromGallery: jest.fn().mockResolvedValue({ uri: 'file:///cache/gallery.jpg' }),
    },
    clipboard: { getText: jest.fn().mockResolvedValue('') },
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null) },
    haptics: { playFeedback: jest.fn() },
    imageCache: { findFile: jest.fn().mockResolvedValue(null) },
    links: {
      openUrl: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
      receiveUrl: incomingUrl.setValue,
      watchIncomingUrls: incomingUrl.watchValue,
    },
    privacyPolicyUrl: 'https://keyroute.example/privacy',
    sharing: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareCsv: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      printPdf: jest.fn().mockResolvedValue(undefined),
    },
    CameraView: FakeCameraView,
    DateTimePicker: FakeDateTimePicker,
    MapView: FakeMapView,
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
