use ledgerspan_books::accounts::get_system_account_id;
use ledgerspan_domain::account::SystemRole;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::Quantity,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    Product, ProductInput, ProductKind, StoredProduct,
    storage::{describe_product, load_product, store_product},
};

struct AccountRule {
    field: &'static str,
    default_role: SystemRole,
    /// The account's type, or its subtype if it is a control account.
    category: &'static str,
    message: &'static str,
}

const INCOME_ACCOUNT: AccountRule = AccountRule {
    field: "incomeAccountId",
    default_role: SystemRole::Sales,
    category: "income",
    message: "Choose an income account of this entity.",
};
const COGS_ACCOUNT: AccountRule = AccountRule {
    field: "cogsAccountId",
    default_role: SystemRole::CostOfGoodsSold,
    category: "expense",
    message: "Choose an expense account of this entity.",
};
const INVENTORY_ACCOUNT: AccountRule = AccountRule {
    field: "inventoryAccountId",
    default_role: SystemRole::Inventory,
    category: "inventory",
    message: "Choose an inventory account of this entity that is a control account.",
};

pub async fn create_product(tx: &mut WriteTransaction, input: &ProductInput) -> ApiResult<Product> {
    let stored = build_product(tx, Uuid::now_v7(), 1, input).await?;
    store_product(tx, &stored).await?;
    let product = describe_product(tx, stored).await?;
    tx.record_event(build_event(AuditAction::Create, &product));
    Ok(product)
}

pub async fn update_product(tx: &mut WriteTransaction, id: Uuid, input: &ProductInput) -> ApiResult<Product> {
    let before = load_product(tx, id).await?;
    check_version(
        before.version,
        input.version.ok_or_else(|| ApiError::invalid_field("version", "Fill in this field."))?,
    )?;
    if input.entity_id != before.entity_id {
        return Err(ApiError::invalid_field("entityId", "A product can't move to another entity."));
    }
    let after = build_product(tx, id, before.version + 1, input).await?;
    check_changes(tx, &before, &after).await?;
    store_product(tx, &after).await?;
    let (before, after) = (describe_product(tx, before).await?, describe_product(tx, after).await?);
    tx.record_event(build_event(AuditAction::Update, &after).with_before(&before));
    Ok(after)
}

async fn build_product(
    tx: &mut ReadTransaction,
    id: Uuid,
    version: i32,
    input: &ProductInput,
) -> ApiResult<StoredProduct> {
    let kind = input.kind.unwrap_or_default();
    let is_stocked = kind == ProductKind::Stocked;
    let inventory_account_id = input.inventory_account_id.filter(|_| is_stocked);
    Ok(StoredProduct {
        id,
        entity_id: input.entity_id,
        name: input.name.to_string(),
        code: input.code.as_deref().cloned(),
        kind,
        unit: input.unit.as_deref().cloned(),
        price: check_not_negative("price", input.price)?,
        purchase_cost: check_not_negative("purchaseCost", input.purchase_cost)?,
        reorder_point: check_not_negative("reorderPoint", input.reorder_point)?.filter(|_| is_stocked),
        income_account_id: resolve_account_id(tx, input, &INCOME_ACCOUNT, input.income_account_id).await?,
        cogs_account_id: resolve_account_id(tx, input, &COGS_ACCOUNT, input.cogs_account_id).await?,
        inventory_account_id: resolve_account_id(tx, input, &INVENTORY_ACCOUNT, inventory_account_id).await?,
        active: input.active.unwrap_or(true),
        version,
    })
}

fn check_not_negative(field: &str, value: Option<Quantity>) -> ApiResult<Option<Decimal>> {
    match value.map(Decimal::from) {
        Some(value) if value < Decimal::ZERO => Err(ApiError::invalid_field(field, "Enter zero or more.")),
        value => Ok(value),
    }
}

async fn resolve_account_id(
    tx: &mut ReadTransaction,
    input: &ProductInput,
    rule: &AccountRule,
    id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let Some(id) = id else {
        return match input.kind {
            Some(ProductKind::Stocked) => get_system_account_id(tx, input.entity_id, rule.default_role).await.map(Some),
            _ => Ok(None),
        };
    };
    let query = sqlx::query_scalar!(
        "SELECT id FROM accounts
         WHERE id = $1 AND entity_id = $2 AND currency IS NULL AND CASE WHEN is_control THEN subtype ELSE type END = $3",
        id,
        input.entity_id,
        rule.category,
    );
    query.fetch_optional(tx.db()).await?.map(Some).ok_or_else(|| ApiError::invalid_field(rule.field, rule.message))
}

async fn check_changes(tx: &mut ReadTransaction, before: &StoredProduct, after: &StoredProduct) -> ApiResult<()> {
    let usage = sqlx::query!(
        r#"SELECT EXISTS (SELECT FROM stock_levels WHERE product_id = $1) AS "has_movements!",
                  EXISTS (SELECT FROM stock_levels WHERE product_id = $1 AND quantity > 0) AS "has_stock!",
                  EXISTS (SELECT FROM purchase_order_lines WHERE product_id = $1) AS "has_orders!""#,
        before.id,
    )
    .fetch_one(tx.db())
    .await?;
    if before.kind != after.kind && (usage.has_movements || usage.has_orders) {
        return Err(ApiError::invalid_field(
            "kind",
            "This product has stock movements or orders, so its type is fixed.",
        ));
    }
    if before.inventory_account_id != after.inventory_account_id && usage.has_movements {
        let message = "This product has stock movements, so its inventory account is fixed.";
        return Err(ApiError::invalid_field(INVENTORY_ACCOUNT.field, message));
    }
    if before.active && !after.active && usage.has_stock {
        return Err(ApiError::invalid_field(
            "active",
            "This product is still in stock. Sell it or count it down first.",
        ));
    }
    Ok(())
}

fn build_event(action: AuditAction, product: &Product) -> NewEvent {
    NewEvent::new(action, RecordType::Product, product.id, &product.name)
        .with_entity(product.entity_id)
        .with_after(product)
}
