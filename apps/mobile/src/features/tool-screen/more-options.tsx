import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';

interface MoreOptionsProps {
  keepLocation: boolean | undefined;
  onKeepLocationChange: (keepLocation: boolean) => void;
  /** Further rare options. */
  children?: ReactNode;
}

export function MoreOptions({ keepLocation = false, onKeepLocationChange, children }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isList>
      <ListRow
        title={t('common.moreOptions')}
        aria-expanded={isExpanded}
        accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Divider />
          <SwitchRow
            title={t('picker.keepLocation')}
            description={t('picker.keepLocationDescription')}
            value={keepLocation}
            onChange={onKeepLocationChange}
          />
          {children}
        </>
      )}
    </Card>
  );
}
