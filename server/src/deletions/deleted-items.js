// "Recently deleted" lists what the user deleted, except rows that went with a listed ancestor, and
// the user's own takes that someone else deleted. An unfinished upload is left out, because the
// phone that holds its file lists it. `can_restore` mirrors the rules in restore.js.
const DELETED_ITEMS_QUERY = `
  with own_deletions as (
    select id from deletions where deleted_by = :userId
  ), restorable_albums as (
    select albums.* from albums join memberships on album_id = albums.id and user_id = :userId
    where deletion_id is null or deletion_id in (table own_deletions)
  ), restorable_tracks as (
    select * from tracks
    where deletion_id in (table own_deletions) and album_id in (select id from restorable_albums)
  ), candidate_take_ids as (
    select id from takes
    where deletion_id in (table own_deletions) and album_id in (select id from restorable_albums)
    union select id from takes where uploader_id = :userId and deletion_id is not null
  ), items as (
    select 'album' as type, albums.id, title, albums.id as album_id, null as track_title,
      deletion_id, totals.*, false as can_erase, true as can_restore
    from restorable_albums as albums
    cross join lateral (
      select count(*) as take_count, coalesce(sum(duration_ms), 0) as duration_ms from takes
      where album_id = albums.id and deletion_id = albums.deletion_id
    ) as totals
    where deletion_id is not null

    union all
    select 'track', tracks.id, tracks.title, album_id, tracks.title,
      tracks.deletion_id, totals.*, false, true
    from restorable_tracks as tracks
    join albums on albums.id = album_id and albums.deletion_id is distinct from tracks.deletion_id
    cross join lateral (
      select count(*), coalesce(sum(duration_ms), 0) from takes
      where track_id = tracks.id and deletion_id = tracks.deletion_id
    ) as totals

    union all
    select 'take', takes.id, name, takes.album_id, tracks.title,
      takes.deletion_id, 1, duration_ms, uploader_id = :userId,
      albums.deletion_id is null or albums.id in (select id from restorable_albums)
    from takes join tracks on tracks.id = track_id join albums on albums.id = takes.album_id
    where takes.id in (table candidate_take_ids) and received_bytes = source_byte_count
      and (track_id, takes.deletion_id) not in (select id, deletion_id from restorable_tracks)
  )
  select items.*, albums.title as album_title, deleted_at, source_extension
  from items
  join albums on albums.id = items.album_id
  left join takes on type = 'take' and takes.id = items.id
  join deletions on deletions.id = items.deletion_id
  order by deleted_at desc, items.title, items.id
`

export async function listDeletedItems (database, userId) {
  return (await database.raw(DELETED_ITEMS_QUERY, { userId })).rows
}
