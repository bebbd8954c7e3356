import Crop from 'lucide-react-native/icons/crop';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Move from 'lucide-react-native/icons/move';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  createEdit,
  DEFAULT_SELECTION,
  EDITOR_TOOLS,
  type EditorTool,
  enlargeToMinimumCrop,
} from '../../services/features/photos/editorTools';
import type {
  PhotoEdit,
  Point,
  Span,
} from '../../services/features/photos/photoEdits';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';
import { annotationColors, COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import {
  AppText,
  Button,
  IconButton,
  InlineError,
  useConfirmation,
} from '../../ui';
import { type ColorName, ColorPicker } from './ColorPicker';
import { CANVAS_MARGIN, EditorCanvas } from './EditorCanvas';
import { PhotoHeader } from './PhotoHeader';
import { SelectionControls } from './SelectionControls';
import { ToolbarButton } from './ToolbarButton';
import { usePhotoEdits } from './usePhotoEdits';
import { usePhotoZoom } from './usePhotoZoom';

const TOOL_ICONS = {
  cover: EyeOff,
  pixelate: Grid3x3,
  crop: Crop,
  arrow: MoveUpRight,
  freehand: Pencil,
};

interface PhotoEditorProps {
  initialDraft: PhotoDraft;
  onDone: (draft: PhotoDraft) => void;
  onClose: () => void;
}

export function PhotoEditor({
  initialDraft,
  onDone,
  onClose,
}: PhotoEditorProps) {
  const requestConfirmation = useConfirmation();
  const editor = usePhotoEdits(initialDraft);
  const [tool, setTool] = useState<EditorTool>('cover');
  // Mounting the colour picker is the slowest part of a change of tool.
  const optionsTool = useDeferredValue(tool);
  const [colorName, setColorName] = useState<ColorName>('yellow');
  const [selection, setSelection] = useState<Span | null>(null);
  const color = annotationColors[colorName];
  const createToolEdit = (span: Span, points?: readonly Point[]) =>
    createEdit(
      tool,
      color,
      tool === 'crop' ? enlargeToMinimumCrop(span, editor.draft.photo) : span,
      points,
    );
  const selectionEdit = selection && createToolEdit(selection);
  const zoom = usePhotoZoom(editor.draft.photo, CANVAS_MARGIN);

  const resetZoom = useEffectEvent(() =>
    zoom.setZoomed(false, { isAnimated: false }),
  );
  useEffect(() => {
    if (editor.isGeometryPending) {
      resetZoom();
    }
  }, [editor.isGeometryPending]);

  function startButtonSelection(): void {
    zoom.setZoomed(false);
    setSelection(DEFAULT_SELECTION);
  }

  function applyEdit(edit: PhotoEdit): void {
    editor.addEdit(edit);
    setSelection(null);
  }

  async function closeEditor(): Promise<void> {
    if (
      !editor.hasChanges ||
      (await requestConfirmation({
        ...t('photoEditor.discardConfirmation', { returnObjects: true }),
        isDestructive: true,
      }))
    ) {
      onClose();
    }
  }

  return (
    <>
      <PhotoHeader title={t('photoEditor.title')} onClose={closeEditor}>
        <Button
          size="medium"
          label={t('common.done')}
          // An outlined cover has not been rendered, so the user must apply or cancel it first.
          isDisabled={selection !== null}
          isLoading={editor.isRendering}
          onPress={() => onDone(editor.draft)}
        />
      </PhotoHeader>
      <EditorCanvas
        photo={editor.draft.photo}
        zoom={zoom}
        outlinedEdits={editor.pendingEdits.concat(selectionEdit ?? [])}
        isEnabled={!editor.isGeometryPending}
        createDragEdit={createToolEdit}
        onDragEnd={edit =>
          edit.kind === 'crop'
            ? setSelection({ start: edit.start, end: edit.end })
            : applyEdit(edit)
        }
      />
      <View style={styles.footer}>
        <InlineError
          text={editor.hasFailed ? t('photoEditor.editFailed') : null}
        />
        {selection && selectionEdit ? (
          <SelectionControls
            selection={selection}
            onChange={setSelection}
            onApply={() => applyEdit(selectionEdit)}
          />
        ) : (
          <>
            <View style={styles.toolOptions}>
              {optionsTool === 'arrow' || optionsTool === 'freehand' ? (
                <ColorPicker selectedName={colorName} onSelect={setColorName} />
              ) : (
                <AppText
                  variant="secondary"
                  tone="secondary"
                  align="center"
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {zoom.isZoomed
                    ? t('photoEditor.zoomedHint')
                    : t(`photoEditor.hints.${optionsTool}`)}
                </AppText>
              )}
            </View>
            <View style={styles.row}>
              <IconButton
                variant="viewer"
                icon={Undo2}
                label={t('photoEditor.undo')}
                isRepeatable
                isDisabled={!editor.canUndo}
                onPress={editor.undoEdit}
              />
              <Button
                variant="secondary"
                size="small"
                icon={Move}
                label={t('photoEditor.useButtons')}
                onPress={startButtonSelection}
                style={styles.shrinkable}
              />
              <IconButton
                variant="viewer"
                icon={zoom.isZoomed ? ZoomOut : ZoomIn}
                label={
                  zoom.isZoomed
                    ? t('photoViewer.zoomOut')
                    : t('photoViewer.zoomIn')
                }
                onPress={() => zoom.setZoomed(!zoom.isZoomed)}
              />
              <IconButton
                variant="viewer"
                icon={RotateCwSquare}
                label={t('photoEditor.rotate')}
                isRepeatable
                onPress={() => applyEdit({ kind: 'rotate' })}
              />
            </View>
            <View
              role="radiogroup"
              aria-label={t('photoEditor.toolsLabel')}
              style={styles.row}
            >
              {EDITOR_TOOLS.map(name => (
                <ToolbarButton
                  key={name}
                  icon={TOOL_ICONS[name]}
                  label={t(`photoEditor.tools.${name}`)}
                  isSelected={name === tool}
                  onPress={() => setTool(name)}
                />
              ))}
            </View>
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Both sets of controls fit `minHeight`, so the photo does not move when they switch.
  footer: {
    minHeight: 180,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  toolOptions: { minHeight: 44, justifyContent: 'center' },
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  shrinkable: { flexShrink: 1 },
});
