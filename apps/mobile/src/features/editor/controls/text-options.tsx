import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

import { useEditorState, useEditorStore } from '../state/editor-context';
import { getSelectedMark } from '../state/editor-store';
import { deleteSelectedMark, SCALE_STEP, scaleSelectedMark, startNewText } from '../state/mark-actions';
import { ToolbarButton } from './toolbar-button';

export function TextOptions(): ReactElement {
  const { t } = useTranslation();
  const store = useEditorStore();
  const markId = useEditorState((state) => getSelectedMark(state)?.id);
  if (markId === undefined) {
    return <ToolbarButton label={t('editor.text.add')} icon={Plus} onPress={() => startNewText(store)} />;
  }
  return (
    <>
      <IconButton icon={Plus} label={t('editor.text.add')} onPress={() => startNewText(store)} />
      <IconButton
        icon={Pencil}
        label={t('editor.text.edit')}
        onPress={() => store.setState({ textTarget: { markId } })}
      />
      <IconButton
        icon={AArrowDown}
        label={t('editor.text.smaller')}
        onPress={() => scaleSelectedMark(store, 1 / SCALE_STEP)}
      />
      <IconButton
        icon={AArrowUp}
        label={t('editor.text.larger')}
        onPress={() => scaleSelectedMark(store, SCALE_STEP)}
      />
      <IconButton icon={Trash} label={t('common.delete')} onPress={() => deleteSelectedMark(store)} />
    </>
  );
}
