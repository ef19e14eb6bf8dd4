import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { type Asset, type AssetType, searchAssets } from '../../model/asset';
import { type Choice, Choices } from '../../ui/choices';
import { EmptyState } from '../../ui/empty-state';
import { layout } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';

type Filter = { query: string; type: AssetType | 'all' };
type FilterProps = { filter: Filter; onChange(filter: Filter): void };

const TYPE_CHOICES: Choice<Filter['type']>[] = [
  { label: 'All', value: 'all' },
  { label: 'Images', value: 'image' },
  { label: 'Videos', value: 'video' },
  { label: 'Links', value: 'link' },
  { label: 'Other', value: 'other' },
];

export function useAssetFilter(assets: readonly Asset[]): [matches: Asset[], props: FilterProps] {
  const [filter, onChange] = useState<Filter>({ query: '', type: 'all' });
  const matches = useMemo(() => searchAssets(assets, filter.query, filter.type), [assets, filter]);
  return [matches, { filter, onChange }];
}

export function AssetFilter({ filter, onChange }: FilterProps): ReactNode {
  return (
    <View style={layout.tightStack}>
      <SearchField
        label="Search assets"
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <Choices
        isCompact
        label="Type"
        choices={TYPE_CHOICES}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </View>
  );
}

export function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon="search-outline"
      title="No matching assets"
      message="Try another word or type."
    />
  );
}
