import { use, useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { Button, Row, Stack, Text, TextField, useDialog } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';

import type { CsvFormat } from '../csv/parseCsv';
import { CsvImportButton } from '../csv/CsvImportButton';
import { formDictionary } from '../i18n/form';
import {
  FieldScopeContext,
  FindingsContext,
  getFormName,
  isWithinPath,
  useFieldPath,
  useProblemMessage,
} from './formContext';
import { FieldError } from './layout';
import { ListItem } from './ListItem';

const COLLAPSED_ROW_COUNT = 12;

interface ListFieldProps<Item> {
  name: string;
  /** The name of one item, such as "Lesson". */
  itemName: string;
  title?: string;
  createItem: () => Item;
  /** The line that stands for an item while it is closed. */
  summarize: (item: Item) => string;
  csvFormat?: CsvFormat<Item>;
  /** Renders, above the list, an offer to add certain items. */
  renderSuggestion?: (appendItems: (items: Item[]) => void) => ReactNode;
  /** The fields of one item. */
  children: ReactNode;
}

export function ListField<Item extends object>(props: ListFieldProps<Item>) {
  const { name, itemName, title, createItem, summarize, csvFormat, renderSuggestion, children } = props;
  const strings = useDictionary(formDictionary);
  const { confirm } = useDialog();
  const { getValues } = useFormContext();
  const { problems } = use(FindingsContext);
  const path = useFieldPath(name);
  const { fields, append, move, remove } = useFieldArray({ name: getFormName(path) });
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const getSummary = (index: number) => summarize(getValues(getFormName([...path, index])));

  function appendItems(items: Item[]) {
    setAddedIndex(items.length === 1 ? fields.length : null);
    setQuery('');
    setIsExpanded(true);
    append(items, { shouldFocus: false });
  }

  async function removeItem(index: number) {
    const title = strings.removeQuestion(`${itemName} ${index + 1}`);
    if (
      !(await confirm({
        title,
        message: getSummary(index),
        confirmLabel: strings.removeAction,
        isDestructive: true,
      }))
    )
      return;
    remove(index);
  }

  function isVisible(index: number): boolean {
    if (problems.some((problem) => isWithinPath(problem.path, [...path, index]))) return true;
    if (query !== '') return getSummary(index).toLowerCase().includes(query.trim().toLowerCase());
    return isExpanded || index < COLLAPSED_ROW_COUNT;
  }

  const isLong = fields.length > COLLAPSED_ROW_COUNT;
  return (
    <Stack gap="sm">
      {title && <Text variant="label">{title}</Text>}
      {renderSuggestion?.(appendItems)}
      {(isLong || query !== '') && (
        <TextField
          label={strings.find(itemName)}
          isLabelHidden
          placeholder={strings.find(itemName)}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {fields.map(({ id }, index) => (
        <FieldScopeContext key={id} value={[...path, index]}>
          <ListItem
            label={`${itemName} ${index + 1}`}
            summarize={summarize}
            isVisible={isVisible(index)}
            isInitiallyOpen={index === addedIndex}
            onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
            onMoveDown={index < fields.length - 1 ? () => move(index, index + 1) : undefined}
            onRemove={() => void removeItem(index)}
          >
            {children}
          </ListItem>
        </FieldScopeContext>
      ))}
      <FieldError message={useProblemMessage(path, false)} />
      <Row wrap>
        <Button
          variant="tinted"
          size="small"
          icon="add"
          label={strings.add(itemName)}
          onPress={() => appendItems([createItem()])}
        />
        {csvFormat && <CsvImportButton format={csvFormat} summarize={summarize} onImport={appendItems} />}
        {isLong && !isExpanded && (
          <Button
            variant="text"
            size="small"
            label={strings.showAll(fields.length)}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Stack>
  );
}
