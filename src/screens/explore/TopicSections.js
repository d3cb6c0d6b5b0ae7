import { useNavigation } from '@react-navigation/native';

import { ContentRow } from '../../components/ContentRow';
import { LinkButton } from '../../components/LinkButton';
import { SectionHeading } from '../../components/SectionHeading';
import { XpeditionCard } from '../../components/XpeditionCard';
import { PROMPTS, SKILLS, TOOLS } from '../../data/content';
import { filterByTopic } from '../../domain/topics';
import { listXpeditions } from '../../domain/xpeditions';
import { useOpenContent } from '../../hooks/useOpenContent';
import { useXpeditionProgress } from '../../hooks/useXpeditionProgress';
import { ROUTES } from '../../navigation/routes';

const PREVIEW_ITEM_COUNT = 3;

function Section({ title, linkLabel, routeName, routeParams, children }) {
  const navigation = useNavigation();
  const link = (
    <LinkButton
      label="See all"
      aria-label={linkLabel}
      onPress={() => navigation.navigate(routeName, routeParams)}
    />
  );
  return (
    <>
      <SectionHeading title={title} action={link} />
      {children}
    </>
  );
}

export function TopicSections({ topic }) {
  const openContent = useOpenContent();
  const { getProgress } = useXpeditionProgress();
  const listPreviewItems = (items) => filterByTopic(items, topic).slice(0, PREVIEW_ITEM_COUNT);

  function renderRow(item, props) {
    return <ContentRow key={item.id} item={item} onPress={() => openContent(item)} {...props} />;
  }

  return (
    <>
      <Section
        title="Xpeditions"
        linkLabel="See all Xpeditions"
        routeName={ROUTES.xpeditions}
        routeParams={{ topic }}
      >
        {listXpeditions(topic).map((xpedition) => (
          <XpeditionCard
            key={xpedition.id}
            xpedition={xpedition}
            progress={getProgress(xpedition)}
            onPress={() => openContent(xpedition)}
          />
        ))}
      </Section>
      <Section
        title="Skills"
        linkLabel="See all skills"
        routeName={ROUTES.skills}
        routeParams={{ topic }}
      >
        {listPreviewItems(SKILLS).map((skill) => renderRow(skill, { caption: skill.summary }))}
      </Section>
      <Section
        title="Tools"
        linkLabel="See all tools"
        routeName={ROUTES.toolkit}
        routeParams={{ topic }}
      >
        {listPreviewItems(TOOLS).map((tool) => renderRow(tool))}
      </Section>
      <Section
        title="Journal prompts"
        linkLabel="See all prompts"
        routeName={ROUTES.journal}
        routeParams={{ promptTopic: topic }}
      >
        {listPreviewItems(PROMPTS).map((prompt) => renderRow(prompt, { caption: prompt.body }))}
      </Section>
    </>
  );
}
