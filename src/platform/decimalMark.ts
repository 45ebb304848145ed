/** How this device's region writes one and a half, and so what its number keypad offers. */
export const decimalMark = (1.5).toLocaleString().includes(',') ? ',' : '.';
