import { copyFile, mkdtemp, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fireEvent, screen } from '@testing-library/react-native';

import type { VideoInfo } from '@/services/media-service';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, pressButton, submitForm } from '../../../../../test/app/tool-actions';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';

const VIDEO_INFO: VideoInfo = { width: 1280, height: 720, durationMs: 20_000 };

function renderGifScreen(videoInfo: VideoInfo | undefined): Promise<AppContext> {
  return renderApp({ toolId: 'video_gif', prepare: ({ services }) => Object.assign(services.media, { videoInfo }) });
}

function incrementHandle(name: string): void {
  fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
}

describe('Video to GIF', () => {
  it('sends the first 5 s at 15 fps and 480 px, looping forever', async () => {
    const app = await renderGifScreen(VIDEO_INFO);
    await pickFixtures(app, ['30fps.mp4']);

    expect(await submitForm(app)).toEqual([
      { tool: 'video_gif', options: { startMs: 0, endMs: 5000, fps: 15, loop: 0, maxWidth: 480 } },
    ]);
  });

  it('trims through the accessibility actions of the handles', async () => {
    const app = await renderGifScreen(VIDEO_INFO);
    await pickFixtures(app, ['30fps.mp4']);

    incrementHandle('Start of the GIF');
    incrementHandle('End of the GIF');
    incrementHandle('End of the GIF');

    expect(await submitForm(app)).toMatchObject([{ options: { startMs: 500, endMs: 6000 } }]);
  });

  it('updates the approximate size with the width, without enlarging the video', async () => {
    const app = await renderGifScreen({ ...VIDEO_INFO, width: 640, height: 360 });
    await pickFixtures(app, ['30fps.mp4']);
    expect(screen.getByText('4.4 MB')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('radio', { name: '720 px' }));

    expect(screen.getByText('640 × 360')).toBeOnTheScreen();
    expect(screen.getByText('7.8 MB')).toBeOnTheScreen();
  });

  it('resets the range for another video', async () => {
    const app = await renderGifScreen(VIDEO_INFO);
    await pickFixtures(app, ['30fps.mp4']);
    incrementHandle('Start of the GIF');
    await pressButton('Remove 30fps.mp4');

    app.services.media.videoInfo = { ...VIDEO_INFO, durationMs: 3000 };
    await pickFixtures(app, ['rotated.mp4']);

    expect(await submitForm(app)).toMatchObject([{ options: { startMs: 0, endMs: 3000 } }]);
  });

  it('remembers the width', async () => {
    const app = await renderGifScreen(VIDEO_INFO);
    await pickFixtures(app, ['30fps.mp4']);
    fireEvent.press(screen.getByRole('radio', { name: '720 px' }));
    await submitForm(app);
    await screen.findByText('GIF created');

    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/^Video to GIF/);

    expect(await screen.findByRole('radio', { name: '720 px' })).toBeChecked();
  });

  it('refuses a video of more than 60 s and names the limit', async () => {
    const { services } = await renderGifScreen({ ...VIDEO_INFO, durationMs: 61_000 });
    services.picker.selectNext([getFixturePath('30fps.mp4')]);

    await pressButton('Photos');

    expect(await screen.findByText(/is longer than 60 seconds/)).toBeOnTheScreen();
    expect(screen.getByTestId('submit')).toBeDisabled();
  });

  it('refuses a video of more than 200 MB and names the limit', async () => {
    const { services } = await renderGifScreen(VIDEO_INFO);
    const directory = await mkdtemp(join(tmpdir(), 'pixmill-video-'));
    try {
      const videoPath = join(directory, 'large.mp4');
      await copyFile(getFixturePath('30fps.mp4'), videoPath);
      await truncate(videoPath, 200_000_001);
      services.picker.selectNext([videoPath]);

      await pressButton('Photos');

      expect(await screen.findByText(/is larger than 200 MB/)).toBeOnTheScreen();
      expect(screen.getByTestId('submit')).toBeDisabled();
    } finally {
      await rm(directory, { recursive: true });
    }
  });

  it('accepts a video of exactly 60 s', async () => {
    const app = await renderGifScreen({ ...VIDEO_INFO, durationMs: 60_000 });

    await pickFixtures(app, ['30fps.mp4']);

    expect(screen.getByTestId('submit')).toBeEnabled();
  });

  it('does not present the difference between the video and the GIF as a saving', async () => {
    const app = await renderGifScreen(VIDEO_INFO);
    app.standIn.tasks.nextOutcomes.push({ bytes: Buffer.alloc(100) });
    await pickFixtures(app, ['30fps.mp4']);

    await submitForm(app);

    await screen.findByText('GIF created');
    expect(screen.queryByText(/^−\d+%$/)).toBeNull();
  });

  it('explains a video that the device cannot decode', async () => {
    const app = await renderGifScreen(undefined);

    await pickFixtures(app, ['30fps.mp4']);

    expect(screen.getByText('This device can’t play that video')).toBeOnTheScreen();
    expect(screen.getByTestId('submit')).toBeDisabled();
  });

  it('leaves only Files after the video permission is denied', async () => {
    const { services } = await renderGifScreen(VIDEO_INFO);
    services.picker.deniedSources = ['library'];

    await pressButton('Photos');
    await screen.findByRole('button', { name: 'Open Settings' });

    expect(screen.getAllByRole('button', { name: /^(Photos|Files|Camera)$/ })).toEqual([
      screen.getByRole('button', { name: 'Files' }),
    ]);
  });
});
