import { GroupRow, RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

/** A sheet of actions. `items` is an array of `GroupRow` props; a press closes the sheet first. */
export function MenuSheet({ title, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <GroupRow key={item.label} {...item} onPress={() => selectItem(item)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
