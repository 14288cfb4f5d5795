import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppError } from '@/domain';
import { buildPhoto } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { renderWithProviders } from '@/test/support/renderApp';
import { PhotoImage } from './PhotoImage';

const THUMBNAIL_KEY = 'missions/mission-1/photos/photo-1/thumbnail.jpg';
const thumbnail = <PhotoImage photo={buildPhoto({ uploadState: 'uploaded' })} size="thumbnail" />;

function findImage() {
  return waitFor(() => screen.UNSAFE_getByType(Image));
}

test('an image is cached under its media key, since its URL expires', async () => {
  await renderWithProviders(thumbnail);

  expect((await findImage()).props.source).toEqual({
    uri: `memory://${THUMBNAIL_KEY}`,
    cacheKey: THUMBNAIL_KEY,
  });
});

test('a failed download shows a placeholder', async () => {
  await renderWithProviders(thumbnail);
  const image = await findImage();

  act(() => void image.props.onError());

  expect(await screen.findByLabelText('Couldn’t load this photo')).toBeOnTheScreen();
});

function createOfflineServices() {
  const services = createFakeServices();
  services.network.isNetworkConnected.setValue(false);
  const getUrl = jest.spyOn(services.mediaStore, 'getUrl');
  getUrl.mockRejectedValue(new AppError('network', 'The request failed.'));
  return { services, getUrl };
}

test('a photo that was viewed before shows after an offline start', async () => {
  const { services } = createOfflineServices();
  services.imageCache.findFile.mockResolvedValue({ uri: 'file:///cache/thumbnail' });

  await renderWithProviders(thumbnail, services);

  expect((await findImage()).props.source).toEqual({ uri: 'file:///cache/thumbnail' });
});

test('a photo that was unavailable offline loads on reconnection', async () => {
  const { services, getUrl } = createOfflineServices();
  await renderWithProviders(thumbnail, services);
  await screen.findByLabelText('Not available offline');
  getUrl.mockRestore();

  act(() => services.network.isNetworkConnected.setValue(true));

  expect(await findImage()).toBeDefined();
});
