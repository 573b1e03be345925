// The recovery phrases in the saved data. They are BIP 39's test vectors, and protect nothing else.
export const CYS_PHRASE = 'legal winner thank year wave sausage worth useful legal winner thank yellow';
export const ELIS_FORMER_PHRASE = 'letter advice cage absurd amount doctor acoustic avoid letter advice cage above';
