import type { ReactNode } from 'react';
import type { Organization } from '../../../domain';
import { useDocument } from '../../hooks/data/useDocument';
import { queryOrganization } from '../../store/queries/sessionQueries';
import { QueryScreen } from '../ui';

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
