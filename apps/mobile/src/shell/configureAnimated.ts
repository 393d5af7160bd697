// Phones have the native driver that Paper asks for, so there is nothing to set.
export {};
