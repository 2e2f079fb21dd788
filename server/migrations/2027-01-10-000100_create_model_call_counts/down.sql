DROP TABLE model_call_counts;
