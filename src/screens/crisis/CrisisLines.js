import Globe from 'lucide-react-native/icons/globe';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { formatLineAction, getLineUrl, HELPLINE_DIRECTORY_HOST } from '../../domain/crisisLines';
import { useServices } from '../../hooks/useServices';
import { CrisisCard } from './CrisisCard';

const EMERGENCY_CAPTION = 'If you’re in danger right now';

/** The cards for the numbers of `region`, and the helpline directory. */
export function CrisisLines({ region }) {
  const { links } = useServices();
  const [failure, setFailure] = useState(null);

  function openLink(url, title) {
    links.openUrl(url).catch(() => setFailure({ title }));
  }

  function renderLine(line, cardProps) {
    const title = formatLineAction(line);
    return (
      <CrisisCard
        key={title}
        icon={line.kind === 'call' ? Phone : MessageSquare}
        title={title}
        caption={`${line.name} · 24/7`}
        onPress={() => openLink(getLineUrl(line, Platform.OS), title)}
        {...cardProps}
      />
    );
  }

  const hasLines = region.lines.length > 0;
  return (
    <>
      {region.lines.map((line, index) => renderLine(line, { isHighlighted: index === 0 }))}
      {region.emergencyNumbers.map((number) =>
        renderLine({ kind: 'call', number }, { icon: Siren, caption: EMERGENCY_CAPTION }),
      )}
      {region.emergencyNumbers.length === 0 && (
        <CrisisCard
          icon={Siren}
          title="Call your local emergency number"
          caption={EMERGENCY_CAPTION}
        />
      )}
      {region.youthLines.map((line) => renderLine(line))}
      <CrisisCard
        icon={Globe}
        title={hasLines ? 'Find another helpline' : 'Find a helpline near you'}
        caption={`${HELPLINE_DIRECTORY_HOST} · Needs a connection`}
        isHighlighted={!hasLines}
        onPress={() =>
          openLink(`https://${HELPLINE_DIRECTORY_HOST}`, `Visit ${HELPLINE_DIRECTORY_HOST}`)
        }
      />
      {failure && (
        <Dialog
          icon={Phone}
          title="This device couldn’t open that"
          message="You can still get through from another phone."
          actions={[{ label: 'OK', onPress: () => setFailure(null) }]}
          onClose={() => setFailure(null)}
        >
          <Text selectable variant="title" color="blue" align="center" style={styles.number}>
            {failure.title}
          </Text>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: { alignSelf: 'stretch', marginVertical: 6 },
});
