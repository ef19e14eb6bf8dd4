import { type ReactNode } from 'react';

import { SHOW_FOR_MINUTES } from '../../model/takeover';
import { type Choice, Choices } from '../../ui/choices';

const CHOICES: Choice<number | null>[] = [
  { label: 'No limit', value: null },
  ...SHOW_FOR_MINUTES.map((minutes) => ({ label: `${minutes} min`, value: minutes * 60 })),
];

type Props = { showForSec: number | null; onChange(showForSec: number | null): void };

export function ShowForChoices({ showForSec, onChange }: Props): ReactNode {
  return <Choices label="Show for" choices={CHOICES} value={showForSec} onChange={onChange} />;
}
