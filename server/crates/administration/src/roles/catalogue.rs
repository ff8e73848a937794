use ledgerspan_platform::{
    access::Permission,
    duties::{DUTY_CONFLICTS, DutyConflict},
};
use serde::Serialize;
use utoipa::ToSchema;

/// The names of areas whose key does not read well by itself.
const AREA_NAMES: &[(&str, &str)] = &[
    ("accounts", "Chart of accounts"),
    ("journals", "Journal entries"),
    ("parties", "Customers and vendors"),
    ("tax_ids", "Tax IDs"),
    ("organization", "Organization and entities"),
    ("audit", "Audit trail"),
];

#[derive(Serialize, ToSchema)]
pub struct PermissionCatalogue {
    pub areas: Vec<PermissionArea>,
    /// A role has a conflict when it holds a permission of both duties.
    pub conflicts: Vec<DutyConflict>,
}

#[derive(Serialize, ToSchema)]
pub struct PermissionArea {
    pub name: String,
    pub permissions: Vec<CataloguedPermission>,
}

#[derive(Serialize, ToSchema)]
pub struct CataloguedPermission {
    pub key: Permission,
    /// As in `Post`.
    pub action: String,
    /// As in `Post journal entries`.
    pub description: String,
}

pub fn build_catalogue() -> PermissionCatalogue {
    let mut areas: Vec<PermissionArea> = Vec::new();
    for &key in Permission::ALL {
        let (area_key, action_key) = key.get_key().split_once('.').unwrap_or((key.get_key(), ""));
        let name = format_area_name(area_key);
        let permission = CataloguedPermission {
            key,
            action: format_key(action_key),
            description: capitalize(key.get_description()),
        };
        match areas.iter_mut().find(|area| area.name == name) {
            Some(area) => area.permissions.push(permission),
            None => areas.push(PermissionArea { name, permissions: vec![permission] }),
        }
    }
    PermissionCatalogue { areas, conflicts: DUTY_CONFLICTS.to_vec() }
}

fn format_area_name(area_key: &str) -> String {
    let name = AREA_NAMES.iter().find(|(key, _)| *key == area_key);
    name.map_or_else(|| format_key(area_key), |(_, name)| (*name).to_owned())
}

fn format_key(key: &str) -> String {
    capitalize(&key.replace('_', " "))
}

fn capitalize(text: &str) -> String {
    let mut characters = text.chars();
    characters.next().into_iter().flat_map(char::to_uppercase).chain(characters).collect()
}
