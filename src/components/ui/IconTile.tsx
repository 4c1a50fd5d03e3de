import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { LeadingTile } from './LeadingTile';
import type { ForegroundColor } from './Text';

interface IconTileProps {
  icon: IconName;
  color?: ForegroundColor;
}

/** An icon on a rounded square, at the start of a row. */
export function IconTile({ icon, color = 'accent' }: IconTileProps): ReactElement {
  return (
    <LeadingTile>
      <Icon name={icon} size={18} color={color} />
    </LeadingTile>
  );
}
