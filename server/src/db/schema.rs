diesel::table! {
    assets (symbol) {
        symbol -> Text,
        name -> Text,
        name_ko -> Nullable<Text>,
        market -> Text,
        provider_code -> Nullable<Text>,
        size_usd -> Float8,
        listing -> Text,
        revision -> Int8,
    }
}

diesel::table! {
    cache_entries (key) {
        key -> Text,
        value -> Jsonb,
        expires_at -> Timestamptz,
        retained_until -> Timestamptz,
    }
}

diesel::table! {
    job_runs (name) {
        name -> Text,
        succeeded_at -> Timestamptz,
    }
}

diesel::table! {
    model_call_counts (date) {
        date -> Date,
        call_count -> Int8,
    }
}
