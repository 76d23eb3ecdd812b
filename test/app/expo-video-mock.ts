import { useState } from 'react';
import { View } from 'react-native';

function createPlayer(): object {
  return {
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    play: () => undefined,
    pause: () => undefined,
    addListener: () => ({ remove: () => undefined }),
    removeListener: () => undefined,
  };
}

export function useVideoPlayer(): object {
  return useState(createPlayer)[0];
}

export const VideoView = View;
