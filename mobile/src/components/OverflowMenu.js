import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Menu } from 'react-native-paper';
import { useAsyncAction } from '../hooks/useAsyncAction.js';
import { IconAction } from './IconAction.js';

/** A header's menu of less common actions, each `{ icon, label, onPress }`. Falsy ones are left out. */
export function OverflowMenu({ actions, tone }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { runAction } = useAsyncAction((action) => action.onPress());

  // Paper's Menu does not consume Android's Back, which would also close the screen.
  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  const visibleActions = actions.filter(Boolean);
  if (visibleActions.length === 0) return null;

  const anchor = (
    <IconAction
      icon="dots-vertical"
      tone={tone}
      label={t('common.moreActions')}
      onPress={() => setIsOpen(true)}
    />
  );
  if (!isOpen) return anchor;

  function handleSelect(action) {
    setIsOpen(false);
    runAction(action);
  }

  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      overlayAccessibilityLabel={t('common.close')}
      onDismiss={() => setIsOpen(false)}
    >
      {visibleActions.map((action) => (
        <Menu.Item
          key={action.label}
          leadingIcon={action.icon}
          title={action.label}
          onPress={() => handleSelect(action)}
        />
      ))}
    </Menu>
  );
}
