import { useNow } from '../../../hooks/useNow';
import { EmptyState, QueryList, SectionLabel } from '../../ui';
import { AttentionCard } from './AttentionCard';
import { BoardHeader } from './BoardHeader';
import { BoardRow } from './BoardRow';
import type { BoardItem } from './getBoardItems';
import { useBoardItems } from './useBoardItems';

function renderBoardItem(item: BoardItem, now: number) {
  switch (item.type) {
    case 'heading':
      return <SectionLabel {...item} />;
    case 'attention':
      return <AttentionCard attention={item} now={now} />;
    case 'mission':
      return <BoardRow mission={item.mission} />;
  }
}

export function Board() {
  const now = useNow();
  const result = useBoardItems(now);
  return (
    <QueryList
      result={result}
      subject="the board"
      header={<BoardHeader now={now} />}
      emptyState={
        <EmptyState
          title="No open transfers"
          message="Your clients’ requests appear here as soon as they send them."
        />
      }
      getItemType={(item) => item.type}
      renderItem={(item) => renderBoardItem(item, now)}
    />
  );
}
