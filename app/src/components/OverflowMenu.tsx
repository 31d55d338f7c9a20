import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface OverflowMenuProps {
  title?: string;
  /** The button's label for screen readers. */
  label?: string;
  /** False entries are skipped, so that an item can be conditional. */
  items: (MenuItem | false | null | undefined)[];
}

export function OverflowMenu({
  title = 'Options',
  label = 'More options',
  items,
}: OverflowMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = compact(items);
  if (visibleItems.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {visibleItems.map((item) => (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              tone={item.isDestructive ? 'danger' : 'primary'}
              hasChevron={false}
              onPress={() => {
                setIsOpen(false);
                item.onPress();
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
