import type { ReactNode } from 'react';
import type { Organization } from '@/domain';
import { QueryScreen } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

interface OrganizationBoundaryProps {
  organizationId: string;
  /** The header's title until the organization has loaded. */
  title: string;
  children: (organization: Organization) => ReactNode;
}

/** Loads the organization that a stacked screen is about. */
export function OrganizationBoundary({ organizationId, ...props }: OrganizationBoundaryProps) {
  const result = useDocument(queryOrganization(organizationId));
  return <QueryScreen result={result} subject="this organization" {...props} />;
}
