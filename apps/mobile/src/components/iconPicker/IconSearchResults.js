import { useMemo } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { searchIcons } from '../../utils/iconLibrary';
import { EmptyState } from '../common/EmptyState';
import { IconBadge } from '../common/IconBadge';
import { VirtualIconGrid } from './VirtualIconGrid';

const EMPTY_TITLE = 'Nothing found';

export function IconSearchResults({ sections, query, ...gridProps }) {
  const { isShort } = useLayout();
  const matches = useMemo(() => searchIcons(sections, query), [sections, query]);
  useAnnouncement(matches.length === 0 ? EMPTY_TITLE : null);

  // The key resets the scroll position.
  if (matches.length > 0) return <VirtualIconGrid key={query} options={matches} {...gridProps} />;

  return (
    <EmptyState
      isOnSurface
      // Above the keyboard, a short window has room for the text only.
      illustration={!isShort && <IconBadge name="search" size={72} />}
      title={EMPTY_TITLE}
      message="Try one simple word, like “book”."
    />
  );
}
