import { OptionRow } from './OptionRow';
import { Column } from './Stack';

interface OptionListProps<Id extends string> {
  /** The group's accessible name. The caller shows the question. */
  label: string;
  options: readonly { id: Id; label: string }[];
}

export function RadioList<Id extends string>({
  label,
  options,
  selectedId,
  onSelect,
}: OptionListProps<Id> & { selectedId: Id | null; onSelect: (id: Id) => void }) {
  return (
    <Column gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.id}
          role="radio"
          label={option.label}
          isSelected={option.id === selectedId}
          onPress={() => onSelect(option.id)}
        />
      ))}
    </Column>
  );
}

export function CheckboxList<Id extends string>({
  label,
  options,
  selectedIds,
  onChange,
}: OptionListProps<Id> & { selectedIds: readonly Id[]; onChange: (ids: Id[]) => void }) {
  function toggleOption(id: Id) {
    const otherIds = selectedIds.filter((selectedId) => selectedId !== id);
    onChange(selectedIds.includes(id) ? otherIds : [...otherIds, id]);
  }

  return (
    <Column gap={8} role="group" aria-label={label}>
      {options.map((option) => (
        <OptionRow
          key={option.id}
          role="checkbox"
          label={option.label}
          isSelected={selectedIds.includes(option.id)}
          onPress={() => toggleOption(option.id)}
        />
      ))}
    </Column>
  );
}
