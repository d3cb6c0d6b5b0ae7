import { memo } from 'react';

import { useTheme } from '../../theme/ThemeProvider';
import { Canvas } from './Canvas';
import { LakeBackdrop, MeadowBackdrop, SpotSky } from './spotBackdrops';
import { Conversation, OfflineCloud, SleepingBubble } from './spotChatSubjects';
import {
  Backpack,
  BreathingSun,
  CareKit,
  FallenCairn,
  Signpost,
  TrailMap,
} from './spotExploreSubjects';
import {
  ArchiveBox,
  Calendar,
  Easel,
  GrowthChart,
  Magnifier,
  OpenJournal,
  Padlock,
  ShieldedPhone,
} from './spotJournalSubjects';
import { getSpotPalette } from './spotPalettes';

const SPOTS = {
  journal: { Subject: OpenJournal, Backdrop: LakeBackdrop, tone: 'blue', sunPosition: [60, 56] },
  search: { Subject: Magnifier, Backdrop: LakeBackdrop, tone: 'blue', sunPosition: [152, 54] },
  calendar: { Subject: Calendar, Backdrop: MeadowBackdrop, tone: 'blue', sunPosition: [150, 50] },
  insights: { Subject: GrowthChart, Backdrop: MeadowBackdrop, tone: 'teal', sunPosition: [62, 54] },
  sketchbook: { Subject: Easel, Backdrop: MeadowBackdrop, tone: 'orange' },
  backpack: { Subject: Backpack, Backdrop: MeadowBackdrop, tone: 'green', sunPosition: [158, 56] },
  toolkit: { Subject: CareKit, Backdrop: MeadowBackdrop, tone: 'pink', sunPosition: [144, 58] },
  breathing: { Subject: BreathingSun, Backdrop: LakeBackdrop, tone: 'teal' },
  interview: { Subject: Signpost, Backdrop: MeadowBackdrop, tone: 'orange', sunPosition: [48, 58] },
  xpedition: { Subject: TrailMap, Backdrop: MeadowBackdrop, tone: 'green', sunPosition: [64, 54] },
  chat: { Subject: Conversation, Backdrop: LakeBackdrop, tone: 'violet', sunPosition: [150, 58] },
  chatOff: { Subject: SleepingBubble, Backdrop: LakeBackdrop, tone: 'violet' },
  offline: { Subject: OfflineCloud, Backdrop: LakeBackdrop, tone: 'blue', sunPosition: [142, 62] },
  error: { Subject: FallenCairn, Backdrop: MeadowBackdrop, tone: 'orange', sunPosition: [62, 54] },
  lock: { Subject: Padlock, Backdrop: MeadowBackdrop, tone: 'blue', sunPosition: [152, 56] },
  backup: { Subject: ArchiveBox, Backdrop: MeadowBackdrop, tone: 'teal', sunPosition: [154, 54] },
  privacy: {
    Subject: ShieldedPhone,
    Backdrop: MeadowBackdrop,
    tone: 'violet',
    sunPosition: [152, 62],
  },
};

/** A round vignette for empty and error states. `name` is a key of SPOTS. */
export const SpotIllustration = memo(function SpotIllustration({ name, size = 200 }) {
  const { isDark } = useTheme();
  const { Subject, Backdrop, tone, sunPosition } = SPOTS[name];
  const palette = getSpotPalette(tone, isDark);
  return (
    <Canvas viewBox="0 0 200 200" width={size} height={size} style={{ borderRadius: size / 2 }}>
      <SpotSky palette={palette} isDark={isDark} sunPosition={sunPosition} />
      <Backdrop palette={palette} />
      <Subject palette={palette} />
    </Canvas>
  );
});
