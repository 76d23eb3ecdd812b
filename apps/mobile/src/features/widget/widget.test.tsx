import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { recordToolUse } from '@/features/jobs/tool-usage-store';
import { activateLanguage } from '@/i18n/i18n';

import { renderApp } from '../../../../../test/app/render-app';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';

describe('tool links', () => {
  it('replaces the open tool on a warm start, with Home behind it', async () => {
    const { services } = await renderApp({ toolId: 'convert' });

    act(() => services.incoming.openLink('app://tool/resize'));
    await screen.findByRole('heading', { name: 'Resize' });
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('heading', { name: 'Pixmill' })).toBeOnTheScreen();
  });

  it('keeps the selection when the link names the tool that is open', async () => {
    const { services } = await renderApp({ toolId: 'convert' });
    services.picker.selectNext([getFixturePath('photo.jpg')]);
    fireEvent.press(await screen.findByRole('button', { name: 'Photos' }));
    await screen.findByText('1 of 20');

    act(() => services.incoming.openLink('app://tool/convert'));

    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('lands on Home for an unknown id', async () => {
    const { services } = await renderApp({ toolId: 'convert' });

    act(() => services.incoming.openLink('app://tool/upscale'));

    expect(await screen.findByRole('heading', { name: 'Pixmill' })).toBeOnTheScreen();
  });

  it('stays on the screen for a sign-in redirect', async () => {
    const { services } = await renderApp({ toolId: 'convert' });

    act(() => services.incoming.openLink('pixmill://sign-in?code=1'));

    expect(screen.getByRole('heading', { name: 'Convert' })).toBeOnTheScreen();
  });
});

describe('widget updates', () => {
  it('updates the widget when the ranking changes', async () => {
    const { services } = await renderApp();

    act(() => recordToolUse('video_gif'));

    expect(services.widget.updates.map(({ shortcuts }) => shortcuts[0]?.label)).toEqual(['Convert', 'Video to GIF']);
  });

  it('does not update the widget when a use leaves the ranking as it is', async () => {
    const { services } = await renderApp();

    act(() => recordToolUse('convert'));

    expect(services.widget.updates).toHaveLength(1);
  });

  it('updates the widget when the language changes', async () => {
    const { services } = await renderApp();

    act(() => activateLanguage('ar'));

    await waitFor(() => expect(services.widget.updates.at(-1)?.isRtl).toBe(true));
  });
});
