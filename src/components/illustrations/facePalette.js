export const FACE_PALETTE = { highlight: '#FFFFFF', blush: '#F2677A', tongue: '#F9899E' };
