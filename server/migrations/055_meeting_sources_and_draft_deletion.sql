-- The screen of the issue or emergency from which the meeting was started.
alter table meetings add source_link text;

grant delete on tenders, articles to watchround_app;
