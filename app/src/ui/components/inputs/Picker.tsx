import { folded, matchesSearch } from '@yawstring/format';
import { useState } from 'react';
import { Icon } from '../basics/Icon.tsx';
import { FieldError } from '../basics/Text.tsx';
import { ListRow } from '../layout/ListRow.tsx';
import { Remark, Section } from '../layout/Panel.tsx';
import type { Option } from './Options.tsx';
import { SearchField } from './TextField.tsx';

const MOST_SHOWN = 8;

interface ListProps<Value> {
  /** What is being chosen, as in "Find a pilot". */
  searchLabel: string;
  options: readonly Option<Value>[];
  /** A list lets several be chosen. */
  value: Value | readonly Value[] | undefined;
  onChoose: (value: Value) => unknown;
  /** Offers to add what was searched for and not found. */
  adding?: { label: (typed: string) => string; onAdd: (typed: string) => unknown };
  most?: number;
}

/** Rows of a panel to choose from, with a search once they are many. */
export function ChoiceList<Value extends string | null>({
  searchLabel,
  options,
  value,
  onChoose,
  adding,
  most = MOST_SHOWN,
}: ListProps<Value>) {
  const [query, setQuery] = useState('');
  const typed = query.trim();
  const several = Array.isArray(value);
  const found = options.filter((option) => matchesSearch(option.label, typed));
  const canAdd =
    adding && typed !== '' && !found.some((option) => folded(option.label) === folded(typed));
  return (
    <>
      {(options.length > most || adding) && (
        <Section>
          <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
        </Section>
      )}
      {found.slice(0, most).map((option) => {
        const chosen = several ? value.includes(option.value) : option.value === value;
        const shape = several ? 'square' : 'circle';
        return (
          <ListRow
            key={String(option.value)}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            title={option.label}
            detail={option.detail}
            mark={null}
            leading={
              <Icon name={chosen ? `check-${shape}` : shape} ink={chosen ? 'go' : 'softInk'} />
            }
            onPress={() => onChoose(option.value)}
          />
        );
      })}
      {canAdd && (
        <ListRow
          title={adding.label(typed)}
          leading={<Icon name="user-plus" ink="go" />}
          mark={null}
          onPress={() => {
            setQuery('');
            return adding.onAdd(typed);
          }}
        />
      )}
      {found.length > most && <Remark>Search to find the other {found.length - most}.</Remark>}
      {found.length === 0 && !canAdd && (
        <Remark>{typed ? `Nothing matches “${typed}”.` : 'Nobody to choose from yet.'}</Remark>
      )}
    </>
  );
}

/** A field of a panel that opens in place, because Android raises no keyboard inside a modal. */
export function Picker<Value extends string | null>({
  label,
  error,
  onChoose,
  adding,
  ...list
}: ListProps<Value> & { label: string; error?: string }) {
  const [open, setOpen] = useState(false);
  const closingAfter =
    <Argument,>(act: (argument: Argument) => unknown) =>
    (argument: Argument) => {
      setOpen(false);
      return act(argument);
    };
  return (
    <>
      <ListRow
        label={label}
        title={list.options.find((option) => option.value === list.value)?.label ?? 'Choose…'}
        mark={open ? 'chevron-up' : 'chevron-down'}
        highlighted={open}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <FieldError>{error}</FieldError>
      </ListRow>
      {open && (
        <ChoiceList
          {...list}
          onChoose={closingAfter(onChoose)}
          adding={adding && { ...adding, onAdd: closingAfter(adding.onAdd) }}
        />
      )}
    </>
  );
}
