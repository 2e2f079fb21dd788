-- Calls to the language model by all replicas, per UTC day.
CREATE TABLE model_call_counts (
    date DATE PRIMARY KEY,
    call_count BIGINT NOT NULL
);
