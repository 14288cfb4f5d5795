import { QueryBoundary, type QueryBoundaryProps } from '../feedback/QueryBoundary';
import { NavHeader } from './NavHeader';
import { Screen } from './Screen';

interface QueryScreenProps<Data> extends QueryBoundaryProps<Data> {
  /** The header's title until there is data. */
  title: string;
}

/** For a stacked screen whose header or footer needs the data: `children` renders its own `Screen`. */
export function QueryScreen<Data>({ title, ...boundary }: QueryScreenProps<Data>) {
  const { data } = boundary.result;
  if (data !== undefined) return boundary.children(data);
  return (
    <Screen header={<NavHeader title={title} />}>
      <QueryBoundary {...boundary} />
    </Screen>
  );
}
