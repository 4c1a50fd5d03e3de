import type { ReactElement } from 'react';

import { Monogram } from '@/components/ui/Monogram';
import { Row, type RowProps } from '@/components/ui/Row';
import type { NamedCount } from '@/library/queries/facets';
import { openCollection } from '@/navigation/routes';

export function SiteRow({
  site,
  ...props
}: Partial<RowProps> & { site: NamedCount }): ReactElement {
  return (
    <Row
      label={site.name}
      leading={<Monogram name={site.name} />}
      count={site.captureCount}
      onPress={() => openCollection(`site:${site.name}`)}
      {...props}
    />
  );
}
