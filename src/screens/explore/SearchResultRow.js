import { getContentAppearance } from '../../components/contentAppearance';
import { ContentRow } from '../../components/ContentRow';
import { XpeditionRow } from '../../components/XpeditionRow';
import { formatXpeditionCaption } from '../../domain/xpeditions';
import { useOpenContent } from '../../hooks/useOpenContent';

/** `item` is a content item, or an Xpedition, which has no `type`. */
export function SearchResultRow({ item, getProgress }) {
  const openContent = useOpenContent();
  const openItem = () => openContent(item);
  if (!item.type) {
    return (
      <XpeditionRow
        xpedition={item}
        progress={getProgress(item)}
        caption={`Xpedition · ${formatXpeditionCaption(item)}`}
        onPress={openItem}
      />
    );
  }
  const caption = `${getContentAppearance(item).caption}\n${item.summary ?? item.body}`;
  return <ContentRow item={item} caption={caption} onPress={openItem} />;
}
