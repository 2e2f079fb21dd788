DROP TABLE job_runs, cache_entries, assets;
