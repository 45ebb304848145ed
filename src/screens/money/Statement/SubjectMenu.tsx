import { t } from '@lingui/core/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

import { usePlayers } from '../../../state/queries/players';
import { MenuButton } from '../../../ui/ActionMenu';

/** All that a statement can be of, by what the route calls it. */
export const useSubjects = () => [
  { of: 'book', label: t`Whole book`, icon: BookOpen },
  { of: 'fund', label: t`Welfare fund`, icon: HandHeart },
  ...usePlayers().map(({ id, name, archived }) => ({ of: id, label: name, icon: User, archived })),
];

export function SubjectMenu({ onChoose }: { onChoose: (of: string) => void }) {
  const items = useSubjects()
    .filter((subject) => !('archived' in subject && subject.archived))
    .map(({ of, label, icon }) => ({
      label,
      icon,
      testID: `statement-of-${of}`,
      onPress: () => onChoose(of),
    }));
  const title = t`Whose statement`;
  return (
    <MenuButton title={title} label={title} icon={Users} items={items} testID="statement-of" />
  );
}
