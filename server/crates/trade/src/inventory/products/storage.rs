use ledgerspan_books::dimensions::describe_code_conflict;
use ledgerspan_domain::fifo::pad_unit_price;
use ledgerspan_platform::{
    access::Permission,
    audit::RecordType,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::model::{Product, ProductAction, ProductKind};
use crate::inventory::names::Names;

#[derive(Clone)]
pub struct StoredProduct {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub name: String,
    pub code: Option<String>,
    pub kind: ProductKind,
    pub unit: Option<String>,
    pub price: Option<Decimal>,
    pub purchase_cost: Option<Decimal>,
    pub reorder_point: Option<Decimal>,
    pub income_account_id: Option<Uuid>,
    /// This and `inventory_account_id` are set on every stocked product.
    pub cogs_account_id: Option<Uuid>,
    pub inventory_account_id: Option<Uuid>,
    pub active: bool,
    pub version: i32,
}

impl StoredProduct {
    pub fn is_stocked(&self) -> bool {
        self.kind == ProductKind::Stocked
    }
}

/// Returns those of `ids` that belong to `entity_ids`, in the order given.
pub async fn load_products(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    ids: &[Uuid],
) -> ApiResult<Vec<StoredProduct>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    let query = sqlx::query_as!(
        StoredProduct,
        r#"SELECT id, entity_id, name, code, kind AS "kind: ProductKind", unit, price, purchase_cost, reorder_point,
                  income_account_id, cogs_account_id, inventory_account_id, active, version
           FROM products WHERE id = ANY($1) AND entity_id = ANY($2) ORDER BY array_position($1, id)"#,
        ids,
        entity_ids,
    );
    Ok(query.fetch_all(tx.db()).await?)
}

/// Answers 404 for a product outside the member's entities.
pub async fn load_product(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<StoredProduct> {
    let entity_ids = tx.access().list_entity_ids();
    load_products(tx, &entity_ids, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn store_product(tx: &mut WriteTransaction, product: &StoredProduct) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO products (id, organization_id, entity_id, name, code, kind, unit, price, purchase_cost, reorder_point,
                               income_account_id, cogs_account_id, inventory_account_id, active, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
         ON CONFLICT (id) DO UPDATE
         SET name = $4, code = $5, kind = $6, unit = $7, price = $8, purchase_cost = $9, reorder_point = $10,
             income_account_id = $11, cogs_account_id = $12, inventory_account_id = $13, active = $14, version = $15",
        product.id,
        tx.organization_id(),
        product.entity_id,
        product.name,
        product.code,
        product.kind as _,
        product.unit,
        product.price,
        product.purchase_cost,
        product.reorder_point,
        product.income_account_id,
        product.cogs_account_id,
        product.inventory_account_id,
        product.active,
        product.version,
    )
    .execute(tx.db())
    .await
    .map_err(|error| describe_code_conflict(RecordType::Product, error))?;
    Ok(())
}

pub async fn describe_products(tx: &mut ReadTransaction, products: Vec<StoredProduct>) -> ApiResult<Vec<Product>> {
    let list_account_ids =
        |product: &StoredProduct| [product.income_account_id, product.cogs_account_id, product.inventory_account_id];
    let names = Names::load(tx, products.iter().flat_map(list_account_ids)).await?;
    let access = tx.access();
    let describe_product = |product: StoredProduct| {
        let currency = access.get_entity(product.entity_id)?.base_currency;
        Ok(Product {
            id: product.id,
            entity_id: product.entity_id,
            name: product.name,
            code: product.code,
            kind: product.kind,
            unit: product.unit,
            currency,
            price: product.price.map(|price| pad_unit_price(price, currency)),
            purchase_cost: product.purchase_cost.map(|cost| pad_unit_price(cost, currency)),
            reorder_point: product.reorder_point.map(|quantity| quantity.normalize()),
            income_account: names.find(product.income_account_id),
            cogs_account: names.find(product.cogs_account_id),
            inventory_account: names.find(product.inventory_account_id),
            active: product.active,
            version: product.version,
            allowed_actions: Vec::from_iter(
                access.has_permission(Permission::ProductsEdit).then_some(ProductAction::Edit),
            ),
        })
    };
    products.into_iter().map(describe_product).collect()
}

pub async fn describe_product(tx: &mut ReadTransaction, product: StoredProduct) -> ApiResult<Product> {
    describe_products(tx, vec![product]).await?.pop().ok_or_else(ApiError::not_found)
}
