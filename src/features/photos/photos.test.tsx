import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { findWeighing } from '@/db/repositories/weighings';

import { setAppState } from '../../../dev/testing/app-state';
import { pressControl } from '../../../dev/testing/interactions';
import { storeWeighing } from '../../../dev/testing/store-records';
import { fakeCamera } from '../../../dev/testing/mocks/expo-camera';
import { advanceTime, renderApp } from '../../../dev/testing/render-app';
import { decodeTestImage } from '../../../dev/testing/test-image';
import { buildCapturedWeighing } from '../../../dev/testing/weighing-builders';

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

async function renderResult(photoCount = 0) {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index}`,
    fileUri: `photos/photo-${index}.jpg`,
    takenAt: 0,
  }));
  const weighing = { ...buildCapturedWeighing(), photos };
  const { services, database } = await renderApp({
    url: `/weighing/${weighing.id}/result`,
    prepare: (context) => {
      storeWeighing(context.database, weighing);
      for (const { fileUri } of photos) context.services.files.putFile(fileUri, new Uint8Array(1));
    },
  });
  return {
    services,
    weighingId: weighing.id,
    getPhotos: () => findWeighing(database, weighing.id).photos,
    listFiles: () => services.files.listFiles('photos'),
  };
}

describe('taking a photo', () => {
  test.each([
    [
      { width: 3024, height: 4032 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 4032, height: 3024 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('stores a picture of %j as a JPEG of %j', async (pictureSize, expectedSize) => {
    fakeCamera.pictureSize = pictureSize;
    const { services, getPhotos } = await renderResult();
    await pressControls('Add photo', 'Take photo', 'Use photo');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    const storedBytes = services.files.readFile(`photos/${getPhotos()[0].id}.jpg`);
    expect(decodeTestImage(storedBytes)).toEqual({ format: 'jpeg', ...expectedSize });
  });

  test('stores nothing for a retaken picture', async () => {
    const { listFiles } = await renderResult();
    await pressControls('Add photo', 'Take photo', 'Retake');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    expect(listFiles()).toEqual([]);
  });

  test('adds one photo for a double tap on Use photo', async () => {
    const { getPhotos } = await renderResult();
    await pressControls('Add photo', 'Take photo');
    const button = screen.getByRole('button', { name: 'Use photo' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(500);
    expect(getPhotos()).toHaveLength(1);
  });

  test('opens one camera for a double tap on Add photo', async () => {
    await renderResult();
    const button = screen.getByRole('button', { name: 'Add photo' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(500);
    await pressControls('Back');
    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });

  test('offers no fourth photo', async () => {
    const { weighingId } = await renderResult(3);
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
    act(() => router.push(`/weighing/${weighingId}/camera`));
    expect(await screen.findByText(/at most 3 photos/)).toBeOnTheScreen();
  });
});

describe('camera permission', () => {
  test('explains a refusal and returns to the result without a photo', async () => {
    fakeCamera.promptResult = 'denied';
    await renderResult();
    await pressControls('Add photo');
    expect(screen.getByText(/still save the report without a photo/)).toBeOnTheScreen();
    await pressControls('Continue without a photo');
    expect(screen.getByRole('button', { name: 'Save report' })).toBeEnabled();
  });

  test('asks again while the system allows it', async () => {
    fakeCamera.promptResult = 'denied';
    await renderResult();
    await pressControls('Add photo');
    fakeCamera.promptResult = 'granted';
    await pressControls('Allow camera');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('opens the system settings, and shows the viewfinder once access is granted there', async () => {
    fakeCamera.permission = 'blocked';
    const { services } = await renderResult();
    await pressControls('Add photo', 'Open Settings');
    expect(services.systemSettingsOpenCount).toBe(1);
    fakeCamera.permission = 'granted';
    act(() => setAppState('active'));
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('offers Retry when the camera does not start', async () => {
    fakeCamera.mountErrorMessage = 'Camera is in use';
    await renderResult();
    await pressControls('Add photo');
    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
    fakeCamera.mountErrorMessage = null;
    await pressControls('Retry');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('reports a capture that resolves without a file', async () => {
    fakeCamera.isWriteFailing = true;
    await renderResult();
    await pressControls('Add photo', 'Take photo');
    expect(screen.getByText(/did not work/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('keeps the picture when storage is full, and stores it once there is room', async () => {
    const { services, getPhotos } = await renderResult();
    await pressControls('Add photo', 'Take photo');
    services.files.setAvailableBytes(0);
    await pressControls('Use photo');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    services.files.setAvailableBytes();
    await pressControls('Use photo');
    expect(getPhotos()).toHaveLength(1);
  });

  test('leaves no file when the row cannot be written', async () => {
    const { services, listFiles } = await renderResult();
    await pressControls('Add photo', 'Take photo');
    services.sqliteClient.execSync('PRAGMA query_only = ON');
    await pressControls('Use photo');
    expect(screen.getByText(/did not work/)).toBeOnTheScreen();
    expect(listFiles()).toEqual([]);
  });
});

describe('removing a photo', () => {
  test('deletes its row and its file after confirmation', async () => {
    const { listFiles } = await renderResult(2);
    await pressControls('Photo 1', 'Remove photo', 'Remove');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(listFiles()).toEqual(['photos/photo-1.jpg']);
  });

  test('keeps the photo when the user cancels', async () => {
    const { getPhotos } = await renderResult(1);
    await pressControls('Photo 1', 'Remove photo', 'Cancel');
    expect(getPhotos()).toHaveLength(1);
  });
});
