/* Column rules for migrations. Released migrations rely on them, so they never change. */

export const required = (column) => column.notNull();

/** A member's id in a row that goes when the member is purged. */
export const memberKey = (column) => column.notNull().references('users.id').onDelete('cascade');

/** A member's id in a row that stays, without the id, when the member is purged. */
export const outlastingMemberKey = (column) => column.references('users.id').onDelete('set null');
