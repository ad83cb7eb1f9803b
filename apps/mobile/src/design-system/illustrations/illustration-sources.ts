// SVG sources in the light palette. Illustration substitutes the theme's colours.
export const ILLUSTRATION_SOURCES = {
  cameraDenied: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="88" fill="#A9D6BF" fill-opacity=".35"/>
    <rect x="94" y="46" width="52" height="30" rx="10" fill="#2F7A64" />
    <rect x="54" y="62" width="132" height="90" rx="20" fill="#0F3D33" />
    <circle cx="120" cy="107" r="30" fill="#A9D6BF" />
    <circle cx="120" cy="107" r="16" fill="#0F3D33" />
    <circle cx="74" cy="82" r="5" fill="#FFD449" />
    <circle cx="180" cy="146" r="26" fill="#F2875B" />
    <path d="M168 146h24" stroke="#FFFDF7" stroke-width="7" stroke-linecap="round" stroke-linejoin="round" />
    <g transform="translate(44 46) scale(0.9)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#FFD449"/></g>
    </svg>`,
  emptyApplications: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="88" fill="#A9D6BF" fill-opacity=".35"/>
    <path d="M58 96 196 42l-92 78z" fill="#2F7A64"/>
    <path d="M196 42l-34 112-58-34z" fill="#0F3D33"/>
    <path d="M104 120l24 14-24 22z" fill="#FFD449"/>
    <path d="M88 146q-16 26-52 18" stroke="#2F7A64" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" stroke-dasharray="1 9"/>
    <g transform="translate(66 48) scale(1)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#F2875B"/></g>
    <circle cx="198" cy="136" r="8" fill="#FFD449" />
    </svg>`,
  emptyBenefits: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="88" fill="#A9D6BF" fill-opacity=".35"/>
    <rect x="72" y="96" width="96" height="68" rx="10" fill="#0F3D33" />
    <rect x="62" y="74" width="116" height="26" rx="8" fill="#2F7A64" />
    <rect x="110" y="74" width="20" height="90" rx="0" fill="#FFD449" />
    <path d="M120 74H100a18 18 0 1 1 20-18zM120 74h20a18 18 0 1 0-20-18z" fill="#F2875B"/>
    <g transform="translate(196 56) scale(1)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#FFD449"/></g>
    <circle cx="44" cy="132" r="7" fill="#F2875B" />
    </svg>`,
  emptyMessages: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="88" fill="#A9D6BF" fill-opacity=".35"/>
    <path d="M48 78a34 34 0 0 1 34-34h44a34 34 0 0 1 0 68H48z" fill="#0F3D33"/>
    <circle cx="82" cy="78" r="6" fill="#A9D6BF" />
    <circle cx="104" cy="78" r="6" fill="#A9D6BF" />
    <circle cx="126" cy="78" r="6" fill="#A9D6BF" />
    <path d="M196 134a28 28 0 0 0-28-28h-32a28 28 0 0 0 0 56h60z" fill="#FFD449"/>
    <path d="M134 127h38M134 142h22" stroke="#0F3D33" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" />
    <g transform="translate(190 58) scale(1)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#F2875B"/></g>
    </svg>`,
  emptyOffers: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="102" r="92" fill="none" stroke="#2F7A64" stroke-width="2.5" stroke-dasharray="1 9" stroke-linecap="round"/>
    <circle cx="120" cy="102" r="60" fill="#A9D6BF" fill-opacity=".45"/>
    <ellipse cx="120" cy="130" rx="26" ry="8" fill="#A9D6BF"/>
    <g transform="translate(120 130) scale(1.05)"><path d="M0 0C-9-9-26-24-26-42a26 26 0 0 1 52 0C26-24 9-9 0 0z" fill="#0F3D33"/>
    <circle cx="0" cy="-42" r="10" fill="#FFD449" /></g>
    <g transform="translate(198 62) scale(0.52)"><path d="M0 0C-9-9-26-24-26-42a26 26 0 0 1 52 0C26-24 9-9 0 0z" fill="#F2875B"/>
    <circle cx="0" cy="-42" r="10" fill="#FFFDF7" /></g>
    <g transform="translate(34 88) scale(0.46)"><path d="M0 0C-9-9-26-24-26-42a26 26 0 0 1 52 0C26-24 9-9 0 0z" fill="#FFD449"/>
    <circle cx="0" cy="-42" r="10" fill="#0F3D33" /></g>
    <g transform="translate(176 184) scale(0.42)"><path d="M0 0C-9-9-26-24-26-42a26 26 0 0 1 52 0C26-24 9-9 0 0z" fill="#2F7A64"/>
    <circle cx="0" cy="-42" r="10" fill="#FFFDF7" /></g>
    <g transform="rotate(10 120 102)"><path d="M187 102h16m-6-6 6 6-6 6" stroke="#2F7A64" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" /></g>
    <g transform="rotate(140 120 102)"><path d="M187 102h16m-6-6 6 6-6 6" stroke="#2F7A64" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" /></g>
    <g transform="rotate(270 120 102)"><path d="M187 102h16m-6-6 6 6-6 6" stroke="#2F7A64" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" /></g>
    <g transform="translate(44 26) scale(0.8)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#F2875B"/></g>
    </svg>`,
  emptyPayslips: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="88" fill="#A9D6BF" fill-opacity=".35"/>
    <path d="M70 44a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v122l-15.3-10-15.4 10-15.3-10-15.3 10-15.4-10L70 166z" fill="#0F3D33"/>
    <path d="M88 60h36" stroke="#FFFDF7" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M88 84h56M88 102h44M88 120h28" stroke="#A9D6BF" stroke-width="5" stroke-linecap="round" stroke-linejoin="round" />
    <circle cx="166" cy="132" r="32" fill="#FFD449" />
    <g transform="translate(168 132) scale(0.68)"><path d="M15-16a20 21 0 1 0 0 32M-24-5.5H4M-24 5.5H1" stroke="#0F3D33" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" /></g>
    <g transform="translate(46 66) scale(1)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#F2875B"/></g>
    </svg>`,
  error: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="88" fill="#A9D6BF" fill-opacity=".35"/>
    <path d="M110 42a11 11 0 0 1 20 0l36 112H74z" fill="#F2875B"/>
    <path d="M99 76h42l7 22H92zM86.2 116h67.6l6.4 20H79.8z" fill="#FFFDF7"/>
    <rect x="56" y="150" width="128" height="16" rx="8" fill="#0F3D33" />
    <g transform="translate(186 62) scale(1.1)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#FFD449"/></g>
    <circle cx="54" cy="84" r="7" fill="#2F7A64" />
    </svg>`,
  offline: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="88" fill="#A9D6BF" fill-opacity=".35"/>
    <circle cx="166" cy="66" r="30" fill="#FFD449" />
    <path d="M66 150a32 32 0 0 1-3-63.9A46 46 0 0 1 152 78a36 36 0 0 1 22 72z" fill="#0F3D33"/>
    <path d="M88 103a42 42 0 0 1 58 0M100 117a24 24 0 0 1 34 0" stroke="#A9D6BF" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" />
    <circle cx="117" cy="131" r="5" fill="#A9D6BF" />
    <path d="M96 84l46 50" stroke="#0F3D33" stroke-width="11" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M96 84l46 50" stroke="#F2875B" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M76 168h30m14 0h6m14 0h26" stroke="#2F7A64" stroke-width="4" stroke-linecap="round" stroke-linejoin="round" />
    <g transform="translate(40 50) scale(0.9)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#F2875B"/></g>
    </svg>`,
  success: `<svg viewBox="0 0 240 200" fill="none">
    <circle cx="120" cy="100" r="84" fill="#A9D6BF" fill-opacity=".16"/>
    <circle cx="120" cy="100" r="60" fill="#FFD449" />
    <path d="M93 101l19 19 36-39" stroke="#0F3D33" stroke-width="13" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M16 62a26 26 0 0 1 26-26v26z" fill="#F2875B"/>
    <g transform="rotate(-28 208 150)"><path d="M188 146h40a20 20 0 0 1-40 0z" fill="#A9D6BF"/></g>
    <rect x="190" y="22" width="12" height="36" rx="6" fill="#F2875B" transform="rotate(36 196 40)"/>
    <circle cx="34" cy="146" r="9" fill="#A9D6BF" />
    <g transform="translate(66 182) scale(1)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#FFD449"/></g>
    <g transform="translate(224 88) scale(0.9)"><path d="M0-10A10 10 0 0 0 10 0 10 10 0 0 0 0 10 10 10 0 0 0-10 0 10 10 0 0 0 0-10z" fill="#FFD449"/></g>
    <circle cx="82" cy="12" r="4.5" fill="#A9D6BF" />
    <circle cx="166" cy="188" r="4" fill="#F2875B" />
    </svg>`,
  welcome: `<svg viewBox="0 0 342 342" fill="none">
    <path d="M0 55a55 55 0 0 1 110 0v155a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16z" fill="#FFD449"/>
    <path d="M9 224.4V182a42 42 0 0 1 42-42h8a42 42 0 0 1 42 42v42.4a16 16 0 0 1-7 1.6H16a16 16 0 0 1-7-1.6z" fill="#2F7A64"/>
    <path d="M24 150a42 42 0 0 1 18-9l13 30 13-30a42 42 0 0 1 18 9v76H24z" fill="#F2875B"/>
    <rect x="24" y="192" width="62" height="10" rx="0" fill="#FFFDF7" />
    <rect x="31" y="152" width="8" height="42" rx="4" fill="#FFFDF7" />
    <rect x="71" y="152" width="8" height="42" rx="4" fill="#FFFDF7" />
    <path d="M55 172v52" stroke="#2F7A64" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round" />
    <rect x="45" y="116" width="20" height="36" rx="10" fill="#965A36" />
    <circle cx="28" cy="101" r="6" fill="#965A36" />
    <circle cx="82" cy="101" r="6" fill="#965A36" />
    <rect x="29" y="66" width="52" height="66" rx="26" fill="#B4744A" />
    <circle cx="45" cy="100" r="2.7" fill="#11231E" />
    <circle cx="65" cy="100" r="2.7" fill="#11231E" />
    <path d="M47 113q8 7 16 0" stroke="#11231E" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M25 84a30 32 0 0 1 60 0z" fill="#FFFDF7"/>
    <rect x="19" y="80" width="72" height="9" rx="4.5" fill="#FFFDF7" />
    <rect x="49" y="47" width="12" height="25" rx="5" fill="#A9D6BF" />
    <g transform="translate(116 0)"><circle cx="55" cy="55" r="55" fill="#FFFDF7" />
    <path d="M55 55V11a44 44 0 0 1 38.1 66z" fill="#A9D6BF"/>
    <path d="M55 24v31l21 12" stroke="#0F3D33" stroke-width="7" stroke-linecap="round" stroke-linejoin="round" />
    <circle cx="55" cy="96" r="3" fill="#0F3D33" />
    <circle cx="14" cy="55" r="3" fill="#0F3D33" />
    <circle cx="26" cy="26" r="3" fill="#0F3D33" />
    <circle cx="26" cy="84" r="3" fill="#0F3D33" />
    <circle cx="55" cy="55" r="7" fill="#F2875B" /></g>
    <g transform="translate(116 116)"><path d="M0 55a55 55 0 0 1 110 0v155a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16z" fill="#F2875B"/>
    <path d="M9 224.4V182a42 42 0 0 1 42-42h8a42 42 0 0 1 42 42v42.4a16 16 0 0 1-7 1.6H16a16 16 0 0 1-7-1.6z" fill="#FFFDF7"/>
    <rect x="45" y="116" width="20" height="36" rx="10" fill="#EDB694" />
    <circle cx="28" cy="101" r="6" fill="#EDB694" />
    <circle cx="82" cy="101" r="6" fill="#EDB694" />
    <rect x="29" y="66" width="52" height="66" rx="26" fill="#FBD5BC" />
    <circle cx="45" cy="100" r="2.7" fill="#11231E" />
    <circle cx="65" cy="100" r="2.7" fill="#11231E" />
    <path d="M47 113q8 7 16 0" stroke="#11231E" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M38 141h34l-17 22z" fill="#0F3D33"/>
    <circle cx="44" cy="180" r="3.2" fill="#0F3D33" />
    <circle cx="66" cy="180" r="3.2" fill="#0F3D33" />
    <circle cx="44" cy="198" r="3.2" fill="#0F3D33" />
    <circle cx="66" cy="198" r="3.2" fill="#0F3D33" />
    <circle cx="34" cy="52" r="16" fill="#FFFDF7" />
    <circle cx="55" cy="42" r="20" fill="#FFFDF7" />
    <circle cx="76" cy="52" r="16" fill="#FFFDF7" />
    <rect x="29" y="54" width="52" height="30" rx="3" fill="#FFFDF7" />
    <rect x="29" y="77" width="52" height="8" rx="0" fill="#A9D6BF" /></g>
    <g transform="translate(232 0)"><path d="M0 55a55 55 0 0 1 110 0v155a16 16 0 0 1-16 16H16a16 16 0 0 1-16-16z" fill="#A9D6BF"/>
    <circle cx="55" cy="46" r="16" fill="#11231E" />
    <circle cx="55" cy="88" r="34" fill="#11231E" />
    <path d="M9 224.4V182a42 42 0 0 1 42-42h8a42 42 0 0 1 42 42v42.4a16 16 0 0 1-7 1.6H16a16 16 0 0 1-7-1.6z" fill="#2F7A64"/>
    <path d="M40 141.5h30L55 180z" fill="#FFFDF7"/>
    <rect x="45" y="116" width="20" height="36" rx="10" fill="#C58555" />
    <circle cx="28" cy="101" r="6" fill="#C58555" />
    <circle cx="82" cy="101" r="6" fill="#C58555" />
    <rect x="29" y="66" width="52" height="66" rx="26" fill="#DDA070" />
    <circle cx="45" cy="100" r="2.7" fill="#11231E" />
    <circle cx="65" cy="100" r="2.7" fill="#11231E" />
    <path d="M47 113q8 7 16 0" stroke="#11231E" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round" />
    <path d="M27 94a28 32 0 0 1 56 0C70 94 60 88 55 78c-5 10-15 16-28 16z" fill="#11231E"/>
    <rect x="78" y="89" width="12" height="24" rx="6" fill="#FFD449" />
    <path d="M85 110q-1 14-15 14" stroke="#FFD449" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" />
    <circle cx="69" cy="124" r="4" fill="#FFD449" />
    <rect x="68" y="186" width="20" height="14" rx="3" fill="#FFD449" /></g>
    <g transform="translate(0 232)"><rect x="0" y="0" width="110" height="110" rx="16" fill="#FBD5BC" />
    <path d="M41 0h28v44l-14-9-14 9z" fill="#F2875B"/>
    <path d="M20 92V72m-7 7 7-7 7 7M40 92V72m-7 7 7-7 7 7" stroke="#0F3D33" stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round" />
    <rect x="66" y="72" width="30" height="22" rx="4" fill="#FFFDF7" />
    <path d="M73 80h16M73 87h9" stroke="#0F3D33" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round" /></g>
    <g transform="translate(232 232)"><circle cx="55" cy="55" r="55" fill="#FFD449" />
    <circle cx="55" cy="55" r="44" fill="none" stroke="#0F3D33" stroke-width="2" stroke-opacity=".25"/>
    <g transform="translate(58 55) scale(1)"><path d="M15-16a20 21 0 1 0 0 32M-24-5.5H4M-24 5.5H1" stroke="#0F3D33" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" /></g></g>
    </svg>`,
};
