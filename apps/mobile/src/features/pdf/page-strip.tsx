import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ScrollView, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams, ScaleDecorator } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { AddInputTile } from '@/features/picker/add-input-tile';
import type { InputFile } from '@/features/picker/input-file';
import type { ToolInputs } from '@/features/picker/use-tool-inputs';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { movePage } from './page-rules';
import { PAGE_TILE_WIDTH, PageTile } from './page-tile';

/** While no page is held, the list's pan gesture must leave every swipe to the scroll views. */
const ACTIVATION_DISTANCES = { idle: 1000, dragging: 1 };

interface PageStripProps {
  inputs: ToolInputs;
  selectedIndex: number;
}

/** The pages in order, reordered by dragging or with the buttons that act on the selected page. */
export function PageStrip({ inputs, selectedIndex }: PageStripProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { isRtl } = useTheme();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<InputFile>>(null);
  const [listWidth, setListWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const { files, selectedFile } = inputs;
  const pageCount = files.length;

  // DraggableFlatList assumes offsets that grow with the index, so it stays left to right and its data is mirrored.
  const listedFiles = isRtl ? [...files].reverse() : files;
  const mirrorIndex = (index: number): number => (isRtl ? pageCount - 1 - index : index);
  const selectedOffset = (mirrorIndex(selectedIndex) + 0.5) * PAGE_TILE_WIDTH - listWidth / 2;

  useEffect(() => {
    if (listWidth === 0) return;
    // FlatList.scrollToOffset would mirror the offset again.
    const scrollView = listRef.current?.getNativeScrollRef() as ScrollView | null | undefined;
    scrollView?.scrollTo({ x: Math.max(0, selectedOffset), animated: !isMotionReduced });
  }, [selectedOffset, listWidth, isMotionReduced]);

  function reorderPages(fromIndex: number, toIndex: number): void {
    const movedFile = files[fromIndex];
    if (!movedFile) return;
    inputs.setFiles(movePage(files, fromIndex, toIndex));
    inputs.selectFile(movedFile.id);
    device.playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(t('pdf.page', { number: toIndex + 1, total: pageCount }));
  }

  function removeSelectedPage(file: InputFile): void {
    const neighbor = files[selectedIndex + 1] ?? files[selectedIndex - 1];
    if (neighbor) inputs.selectFile(neighbor.id);
    inputs.removeFile(file.id);
  }

  function renderPage({ item, drag }: RenderItemParams<InputFile>): ReactElement {
    return (
      <ScaleDecorator>
        <PageTile
          file={item}
          pageIndex={files.indexOf(item)}
          pageCount={pageCount}
          isSelected={item === selectedFile}
          onSelect={() => inputs.selectFile(item.id)}
          onDragStart={drag}
        />
      </ScaleDecorator>
    );
  }

  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <View
          role="radiogroup"
          aria-label={t('picker.selection')}
          style={[styles.list, { width: pageCount * PAGE_TILE_WIDTH }]}
        >
          <DraggableFlatList
            ref={listRef}
            horizontal
            data={listedFiles}
            keyExtractor={({ id }) => id}
            renderItem={renderPage}
            initialNumToRender={inputs.maxCount}
            activationDistance={isDragging ? ACTIVATION_DISTANCES.dragging : ACTIVATION_DISTANCES.idle}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onContainerLayout={({ layout }) => setListWidth(layout.width)}
            onDragBegin={() => {
              setIsDragging(true);
              device.playHaptic('selection');
            }}
            onDragEnd={({ from, to }) => {
              setIsDragging(false);
              reorderPages(mirrorIndex(from), mirrorIndex(to));
            }}
            containerStyle={{ direction: 'ltr' }}
          />
        </View>
        <AddInputTile inputs={inputs} />
      </View>
      <View style={[styles.row, styles.toolbar]}>
        <View style={styles.texts}>
          <Text variant="label" weight="500">
            {t('picker.position', { current: pageCount, total: inputs.maxCount })}
          </Text>
          {pageCount > 1 && (
            <Text variant="caption" color="textSecondary">
              {t('pdf.reorderHint')}
            </Text>
          )}
        </View>
        <IconButton
          icon={ArrowLeft}
          isDirectional
          label={t('pdf.moveUp', { number: selectedIndex + 1 })}
          isDisabled={selectedIndex === 0}
          onPress={() => reorderPages(selectedIndex, selectedIndex - 1)}
        />
        <IconButton
          icon={ArrowRight}
          isDirectional
          label={t('pdf.moveDown', { number: selectedIndex + 1 })}
          isDisabled={selectedIndex === pageCount - 1}
          onPress={() => reorderPages(selectedIndex, selectedIndex + 1)}
        />
        {selectedFile && (
          <IconButton
            icon={Trash}
            label={t('picker.remove', { name: selectedFile.name })}
            onPress={() => removeSelectedPage(selectedFile)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.xs, marginTop: -SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  list: { flexShrink: 1 },
  toolbar: { gap: SPACING.sm },
  texts: { flex: 1, paddingStart: SPACING.xs },
});
