use serde_json::Value;

/// Returns `field` of each element of the array `rows`.
pub fn list_field(rows: &Value, field: &str) -> Vec<Value> {
    rows.as_array()
        .unwrap_or_else(|| panic!("expected an array, got {rows}"))
        .iter()
        .map(|row| row[field].clone())
        .collect()
}

/// Asserts that the object `actual` has each field of `expected`. Numbers may differ by 1e-6.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    for (name, expected_value) in expected.as_object().unwrap() {
        let is_equal = match (actual[name].as_f64(), expected_value.as_f64()) {
            (Some(actual_number), Some(expected_number)) => {
                (actual_number - expected_number).abs() < 1e-6
            }
            _ => actual.get(name) == Some(expected_value),
        };
        assert!(
            is_equal,
            "expected {name} to be {expected_value} in {actual}"
        );
    }
}
