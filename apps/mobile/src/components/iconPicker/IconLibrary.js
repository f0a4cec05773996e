import { useQuery } from '@tanstack/react-query';

import { BUILT_IN_SECTIONS, loadEmojiSections } from '../../utils/iconLibrary';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { BuiltInCategories } from './BuiltInCategories';
import { EmojiCategories } from './EmojiCategories';
import { IconSearchResults } from './IconSearchResults';

/** The icons of `iconSet` that match `query`, or all of them by category without a query. */
export function IconLibrary({ iconSet, query, ...gridProps }) {
  const isEmojiSet = iconSet === 'emoji';
  // Loading builds the search index of every emoji, so the result is kept.
  const { data, isError, refetch } = useQuery({
    queryKey: ['emoji'],
    queryFn: loadEmojiSections,
    enabled: isEmojiSet,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const sections = isEmojiSet ? data : BUILT_IN_SECTIONS;

  if (!sections && isError) {
    return (
      <EmptyState isOnSurface icon="alert-circle" title="Couldn't load the emoji">
        <Button label="Try again" variant="text" onPress={refetch} />
      </EmptyState>
    );
  }
  if (!sections) return <LoadingState message="Loading emoji…" />;
  if (query.trim()) return <IconSearchResults sections={sections} query={query} {...gridProps} />;

  const Categories = isEmojiSet ? EmojiCategories : BuiltInCategories;
  return <Categories sections={sections} {...gridProps} />;
}
