import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { discardOperations, hasUnsavedEdits } from '../model/edit-session';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { updateSession } from '../state/editor-store';
import { DiscardSheet } from './discard-sheet';

/** Asks before any navigation removes unsaved edits, and holds the screen during an export. */
export function LeaveGuard({ isExporting }: { isExporting: boolean }): ReactElement {
  const navigation = useNavigation();
  const store = useEditorStore();
  const isUnsaved = useEditorState(({ session }) => hasUnsavedEdits(session));
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(isUnsaved || isExporting, ({ data }) => {
    if (!isExporting) setPendingAction(data.action);
  });

  function discardAndLeave(): void {
    updateSession(store, discardOperations);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <DiscardSheet
      isOpen={pendingAction !== undefined}
      onConfirm={discardAndLeave}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
