import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '../../components/Icon';
import { GroupRow } from '../../components/RowGroup';

/** A `GroupRow` that opens a screen, a sheet or a picker. */
export function LinkRow(props) {
  return <GroupRow trailing={<Icon icon={ChevronRight} color="textSecondary" />} {...props} />;
}
