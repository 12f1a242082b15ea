// One row for each session that deleted its own account. It refers to no user.
export async function up (knex) {
  await knex.raw(`
    create table account_deletions (
      token_hash text primary key,
      deleted_at timestamptz(3) not null default now()
    );
  `)
}

export async function down (knex) {
  await knex.raw('drop table account_deletions')
}
