const SIGN_IN_TABLES = `
  create table sign_in_nonces (
    nonce_hash text primary key,
    expires_at timestamptz(3) not null
  );

  create table identities (
    provider text not null check (provider in ('apple', 'google')),
    subject text not null,
    user_id uuid not null references users on delete cascade,
    refresh_token text,
    primary key (provider, subject)
  );
  create index on identities (user_id);
`

// is_active is the store's last answer and never lapses by the clock, so a store outage
// downgrades nobody.
const BILLING_TABLES = `
  create table subscriptions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    store text not null check (store in ('app_store', 'play_store')),
    purchase_id text not null,
    is_sandbox boolean not null,
    order_id text,
    replaced_purchase_id text,
    product_id text not null,
    is_active boolean not null,
    expires_at timestamptz(3) not null,
    checked_at timestamptz(3) not null,
    next_check_at timestamptz(3),
    unique (store, purchase_id)
  );
  create index on subscriptions (user_id);
  create index on subscriptions (next_check_at) where next_check_at is not null;
  create index on subscriptions (replaced_purchase_id) where replaced_purchase_id is not null;

  create table voided_orders (
    order_id text primary key
  );
`

// A released claim keeps its album_id, so a returning student continues in the same album.
const SEAT_TABLES = `
  create table seat_pools (
    id uuid primary key default gen_random_uuid(),
    teacher_id uuid not null unique references users on delete cascade,
    seats integer not null check (seats > 0),
    code text not null unique check (char_length(code) = 8),
    is_active boolean not null
  );

  create table seat_claims (
    pool_id uuid not null references seat_pools on delete cascade,
    student_id uuid not null references users on delete cascade,
    album_id uuid references albums on delete set null,
    generated_title text,
    sequence_number bigserial,
    is_released boolean not null default false,
    primary key (pool_id, student_id)
  );
  create index on seat_claims (student_id);
  create index on seat_claims (album_id);

  -- When a pool has more claims than seats, its newest claims are suspended.
  create view current_seat_claims as
  select claims.pool_id, claims.student_id, claims.album_id, claims.sequence_number,
    pools.is_active as is_pool_active,
    pools.seats <= (
      select count(*) from seat_claims as older
      where older.pool_id = claims.pool_id
        and older.sequence_number < claims.sequence_number
        and not older.is_released
    ) as is_suspended
  from seat_claims as claims
  join seat_pools as pools on pools.id = claims.pool_id
  where not claims.is_released;
`

// PL/pgSQL caches its query plans for the connection; every stream request calls this.
const PLAN_FUNCTION = `
  create function get_user_plan(plan_user_id uuid) returns text language plpgsql stable as $$
  begin
    if exists (
      select from current_seat_claims
      where student_id = plan_user_id and is_pool_active and not is_suspended
    ) then
      return 'seat';
    end if;
    if exists (select from subscriptions where user_id = plan_user_id and is_active) then
      return 'pro';
    end if;
    return 'free';
  end $$;
`

const NOTIFICATION_TABLES = `
  create table push_tokens (
    session_id uuid primary key references sessions on delete cascade,
    user_id uuid not null references users on delete cascade,
    token text not null unique,
    platform text not null check (platform in ('ios', 'android')),
    environment text not null check (environment in ('production', 'sandbox')),
    locale text
  );
  create index on push_tokens (user_id);

  create table pending_import_notifications (
    take_id uuid primary key references takes on delete cascade,
    ready_at timestamptz(3) not null default now()
  );
`

export async function up (knex) {
  const steps = [SIGN_IN_TABLES, BILLING_TABLES, SEAT_TABLES, PLAN_FUNCTION, NOTIFICATION_TABLES]
  for (const statements of steps) await knex.raw(statements)
}

export async function down (knex) {
  await knex.raw(`
    drop function get_user_plan;
    drop view current_seat_claims;
    drop table pending_import_notifications, push_tokens, seat_claims, seat_pools, voided_orders,
      subscriptions, identities, sign_in_nonces;
  `)
}
