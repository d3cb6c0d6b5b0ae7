import { getContentAppearance } from './contentAppearance';
import { RowCard } from './RowCard';

/** A row for a skill, tool, prompt or breathing pattern. Other props override `RowCard`'s. */
export function ContentRow({ item, ...props }) {
  const { icon, accent, caption } = getContentAppearance(item);
  return <RowCard icon={icon} accent={accent} title={item.title} caption={caption} {...props} />;
}
