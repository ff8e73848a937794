import Big from 'big.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { mapFieldErrors } from '../../../api/ApiError';
import type { Entity, Product } from '../../../api/generated/api.schemas';
import { createStockOperation, getListProductsQueryKey, listProducts } from '../../../api/generated/inventory';
import {
  Button,
  createDateSchema,
  createOptionSchema,
  FormAmountField,
  FormDateField,
  FormRow,
  FormScreen,
  FormSection,
  FormTextField,
  getListItems,
  ListSkeleton,
  noteSchema,
  QueryBoundary,
  SearchField,
  showSuccess,
  Text,
  TotalBar,
  useListQuery,
  useZodForm,
} from '../../../components';
import { EntityGate } from '../../../components/records';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useSearch } from '../../../hooks/useSearch';
import type { RouteProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatNumber, isDecimal } from '../../../utils/money';
import { formatCount, joinFacts } from '../../../utils/text';
import { DECIMAL_COUNT, optionalNumberSchema } from '../fieldSchemas';
import { formatQuantity } from '../inventoryDisplay';
import { QuantityRow } from '../QuantityRow';
import { WarehouseField } from '../WarehouseControls';
import { useBookQuantities } from './useBookQuantities';

const TITLE = 'Count stock';

const countSchema = z.object({
  date: createDateSchema(),
  warehouse: createOptionSchema('Choose a warehouse.'),
  note: noteSchema,
  /** By product ID. A product without a quantity was not counted. */
  counts: z.record(
    z.string(),
    z.object({ qty: optionalNumberSchema.optional(), unitCost: optionalNumberSchema.optional() }),
  ),
});

type CountValues = z.input<typeof countSchema>;

function listCountedLines(counts: CountValues['counts']) {
  return Object.entries(counts).flatMap(([productId, { qty, unitCost }]) =>
    qty ? { productId, qty, unitCost: unitCost || undefined } : [],
  );
}

function CountRow({ product, bookQuantity }: { product: Product; bookQuantity: string | undefined }) {
  const { control } = useFormContext<CountValues>();
  const name = `counts.${product.id}` as const;
  const counted = useWatch({ control, name: `${name}.qty` }) ?? '';
  const difference = bookQuantity && isDecimal(counted) ? Big(counted).minus(bookQuantity) : Big(0);
  const caption = (
    <>
      {joinFacts([product.code, bookQuantity && `${formatQuantity(bookQuantity, product.unit)} in the books`])}
      {!difference.eq(0) && (
        <Text weight="medium" color={difference.lt(0) ? 'danger' : 'success'}>
          {` | ${formatNumber(difference.abs())} ${difference.lt(0) ? 'short' : 'over'}`}
        </Text>
      )}
    </>
  );
  return (
    <QuantityRow title={product.name} caption={caption} name={`${name}.qty`} label="Counted">
      {difference.gt(0) && (
        <FormAmountField
          {...{ control, currency: product.currency, maxDecimals: DECIMAL_COUNT }}
          name={`${name}.unitCost`}
          label="Unit cost of the extra stock"
          hint="Leave it empty to use the latest cost."
          isOptional
        />
      )}
    </QuantityRow>
  );
}

function CountSheet({ entityId }: { entityId: string }) {
  const { orgId } = useOrganization();
  const search = useSearch();
  const getBookQuantity = useBookQuantities(entityId);
  const warehouse = useWatch<CountValues, 'warehouse'>({ name: 'warehouse' });
  const params = { entity: entityId, kind: 'stocked', active: true, search: search.term } as const;
  const query = useListQuery({
    queryKey: getListProductsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listProducts(orgId, { ...params, cursor }, undefined, signal),
  });
  return (
    <FormSection
      title="Counted quantities"
      icon="clipboard-check-outline"
      description={
        warehouse
          ? 'Leave a product empty if you did not count it. Differences post to Inventory adjustments.'
          : 'Choose a warehouse to see what the books hold of each product.'
      }
    >
      <SearchField placeholder="Search name or SKU" value={search.text} onChangeText={search.setText} />
      <QueryBoundary
        query={query}
        isCompact
        skeleton={<ListSkeleton rowCount={4} />}
        isEmpty={data => getListItems(data).length === 0}
        empty={{
          icon: 'package-variant-closed',
          tone: 'neutral',
          title: search.term ? 'No results' : 'No stocked products yet',
        }}
      >
        {data =>
          getListItems(data).map(product => (
            <CountRow key={product.id} product={product} bookQuantity={getBookQuantity(product.id)} />
          ))
        }
      </QueryBoundary>
      {query.hasNextPage && (
        <Button
          label="Show more products"
          variant="secondary"
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </FormSection>
  );
}

function CountTotal() {
  const counts = useWatch<CountValues, 'counts'>({ name: 'counts' });
  return <TotalBar label="Counted" value={formatCount(listCountedLines(counts).length, 'product')} />;
}

function CountEditor({ entity }: { entity: Entity }) {
  const navigation = useAppNavigation();
  const { orgId, today } = useEntityScope(entity.id);
  const form = useZodForm(countSchema, { date: today, warehouse: null, note: '', counts: {} });

  async function postCount({ date, warehouse, note, counts }: z.output<typeof countSchema>) {
    const lines = listCountedLines(counts);
    const input = {
      entityId: entity.id,
      kind: 'count',
      date,
      warehouseId: warehouse.value,
      note: note || undefined,
      lines,
    } as const;
    const toFormPath = (path: string) =>
      path.replace(/^lines\.(\d+)/, (_, index: string) => `counts.${lines[Number(index)].productId}`);
    const { id, number } = await createStockOperation(orgId, input).catch(error =>
      Promise.reject(mapFieldErrors(error, toFormPath)),
    );
    showSuccess(`${number} posted`);
    navigation.replace('StockOperation', { id });
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={entity.name}
      form={form}
      footer={<CountTotal />}
      submitActions={[{ label: 'Post count', onSubmit: postCount }]}
    >
      <FormSection>
        <WarehouseField entityId={entity.id} />
        <FormRow>
          <FormDateField control={form.control} name="date" label="Date" />
          <FormTextField control={form.control} name="note" label="Note" isOptional />
        </FormRow>
      </FormSection>
      <CountSheet entityId={entity.id} />
    </FormScreen>
  );
}

export default function NewCountScreen({ route }: RouteProps<'NewStockCount'>) {
  return (
    <EntityGate title={TITLE} entityId={route.params?.entityId}>
      {entity => <CountEditor entity={entity} />}
    </EntityGate>
  );
}
