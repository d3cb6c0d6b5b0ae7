import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseScreen } from '../../../components/ExerciseScreen';
import { Notice } from '../../../components/Notice';
import { SaveStatus } from '../../../components/SaveStatus';
import { Text } from '../../../components/Text';
import { BRUSH_SIZES, getRemainingPointCount, INKS } from '../../../domain/sketch';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { FLOATING_SHADOW, SPACING } from '../../../theme/layout';
import { MAX_CHROME_FONT_SCALE } from '../../../theme/typography';
import { ImageWriter } from '../ImageWriter';
import { ActionBar, BrushButton } from './ActionBar';
import { BrushPanel } from './BrushPanel';
import { CanvasMenu } from './CanvasMenu';
import { DrawingArea } from './DrawingArea';
import { usePhotoExport } from './usePhotoExport';
import { useSketchDraft } from './useSketchDraft';

const DEFAULT_BRUSH = { isEraser: false, ink: INKS[0], size: BRUSH_SIZES[1] };

function CanvasStatus({ draft, isExporting }) {
  if (!isExporting && draft.saveStatus !== 'idle') {
    return <SaveStatus status={draft.saveStatus} onRetry={draft.saveNow} />;
  }
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
    >
      {isExporting ? 'Saving to Photos…' : 'Draw how it feels'}
    </Text>
  );
}

export function CanvasScreen({ route }) {
  const draft = useSketchDraft(route.params?.sketchId);
  const { exportedSketch, startExport, finishExport } = usePhotoExport(draft);
  const [brush, setBrush] = useState(DEFAULT_BRUSH);
  const [isPanelExpanded, setIsPanelExpanded] = useState(false);
  // In a short window the brush panel opens on demand, which leaves its space to the paper.
  const isShortWindow = useIsShortWindow();
  const isExporting = Boolean(exportedSketch);

  return (
    <ExerciseScreen
      center={<CanvasStatus draft={draft} isExporting={isExporting} />}
      actions={<CanvasMenu draft={draft} isExporting={isExporting} onExport={startExport} />}
    >
      <View style={styles.body}>
        {getRemainingPointCount(draft.strokes) === 0 && (
          <Notice
            icon={Info}
            accent="orange"
            message="This sketch has reached its size limit. Save it and start a new one to keep drawing."
            style={styles.notice}
          />
        )}
        <DrawingArea
          draft={draft}
          brush={brush}
          isEnabled={!isExporting}
          onStrokeStart={() => setIsPanelExpanded(false)}
        />
        {(!isShortWindow || isPanelExpanded) && (
          <BrushPanel
            brush={brush}
            onChange={(fields) => setBrush((current) => ({ ...current, ...fields }))}
            style={isShortWindow ? styles.floatingPanel : styles.dockedPanel}
          />
        )}
      </View>
      <ActionBar draft={draft} isExporting={isExporting}>
        {isShortWindow && (
          <BrushButton
            brush={brush}
            isExpanded={isPanelExpanded}
            onPress={() => setIsPanelExpanded(!isPanelExpanded)}
          />
        )}
      </ActionBar>
      {isExporting && <ImageWriter sketch={exportedSketch} onFinish={finishExport} />}
    </ExerciseScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.gap },
  notice: { marginHorizontal: SPACING.card },
  dockedPanel: { alignSelf: 'center', width: '92%' },
  floatingPanel: { position: 'absolute', left: 4, right: 4, bottom: 0, boxShadow: FLOATING_SHADOW },
});
