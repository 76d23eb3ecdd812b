import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

import { parseToolLink } from './tool-link';

/** Opens the tool that a link names, with Home behind it, and calls `onOpen`. Other links are ignored. */
export function useToolLinks(onOpen: () => void): void {
  const { incoming } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      incoming.subscribeToLinks((url) => {
        const target = parseToolLink(url);
        if (!target) return;
        onOpen();
        navigation.dispatch((state) => {
          // A screen that is already open for the tool keeps its form.
          const openRoute = state.routes.findLast(({ name }) => name === target);
          const toolRoute = { name: target, key: openRoute?.key, params: openRoute?.params };
          const routes = target === 'home' ? [{ name: 'Tabs' }] : [{ name: 'Tabs' }, toolRoute];
          return CommonActions.reset({ index: routes.length - 1, routes });
        });
      }),
    [incoming, navigation, onOpen],
  );
}
