import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';

// `MenuSheet` items, without `onPress`, that the editor and the list share.

export const DELETE_ITEM = { icon: Trash, label: 'Delete entry', isDestructive: true };

export function getStarItem(isStarred) {
  return { icon: Star, accent: 'orange', label: isStarred ? 'Remove star' : 'Star this entry' };
}
