/** Riders and parents: the roles that can hold a card, buy a plan and manage a family. */
export function isAdultCustomer(role) {
  return role === 'rider' || role === 'parent';
}
