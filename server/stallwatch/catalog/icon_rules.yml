# Glyph names from game-icons.net. Each rule maps a glyph to words, of which one must be a whole
# word (or phrase) of the name. The first rule that matches wins.

weapon_subtypes:
  Dagger: plain-dagger
  1hSword: broadsword
  2hSword: two-handed-sword
  1hSpear: barbed-spear
  2hSpear: halberd
  1hAxe: battered-axe
  2hAxe: battle-axe
  Mace: flanged-mace
  Staff: wizard-staff
  2hStaff: wizard-staff
  Bow: bow-arrow
  Knuckle: brass-knuckles
  Musical: guitar
  Whip: whip
  Book: spell-book
  Katar: daggers
  Revolver: revolver
  Rifle: musket
  Gatling: minigun
  Shotgun: blunderbuss
  Grenade: grenade
  Huuma: shuriken
  Shuriken: shuriken
  Kunai: thrown-daggers
  Arrow: broadhead-arrow
  Bullet: bullets

equip_locations:
  Head_Top: fedora
  Head_Mid: domino-mask
  Head_Low: mustache
  Armor: leather-armor
  Left_Hand: round-shield
  Garment: cape
  Shoes: boots
  Both_Accessory: ring

item_types:
  Healing: health-potion
  Usable: swap-bag
  Delayconsume: tied-scroll
  Cash: ticket
  Weapon: broadsword
  Armor: leather-armor
  Card: card-random
  Ammo: quiver
  Petegg: big-egg
  Petarmor: heavy-collar
  Etc: knapsack

weapon_names:
  katana: [katana, muramasa, masamune, tsurugi]
  crossbow: [crossbow, arbalest]
  trident: [trident]
  warhammer: [hammer]
  flail: [flail, chain, morning star]
  wood-club: [club]
  violin: [violin]
  scythe: [scythe]

armor_names:
  pointy-hat: [wizard hat, mage hat, witch]
  top-hat: [magician hat, gent]
  western-hat: [western, cowboy]
  rabbit-head: [bunny, rabbit]
  cat: [kitty, cat]
  panda: [panda]
  slime: [poring]
  santa-hat: [santa]
  jester-hat: [jester]
  chef-toque: [chef]
  pirate-hat: [corsair]
  asian-lantern: [munak]
  bandana: [bandana]
  turban: [turban]
  crown: [crown, coronet]
  tiara: [tiara, circlet, hairband]
  bow-tie-ribbon: [ribbon]
  angel-wings: [angel wing]
  bat-wing: [evil wing]
  angel-outfit: [halo]
  ram-profile: [goat]
  deer-head: [antlers]
  unicorn: [horn]
  elf-ear: [ears]
  shiny-apple: [apple]
  sunflower: [sunflower]
  flower-hat: [flower]
  linden-leaf: [leaf]
  sunglasses: [sunglasses]
  spectacles: [glasses, monocle]
  steampunk-goggles: [goggles]
  binoculars: [binoculars]
  eyepatch: [patch]
  headphones: [headset, muffs]
  smoking-pipe: [pipe]
  cigarette: [cigarette]
  clown: [clown, smile]
  domino-mask: [mask, masque]
  robin-hood-hat: [bonnet]
  pope-crown: [biretta]
  billed-cap: [cap]
  visored-helm: [helm, helmet, sallet, gear]
  hood: [hood]
  cloak: [muffler]
  ample-dress: [dress, veil]
  robe: [robe, scapulare, mantle]
  pirate-coat: [coat, jacket]
  t-shirt: [shirt]
  chain-mail: [mail]
  breastplate: [plate]
  ninja-armor: [ninja suit, thief clothes]
  sandal: [sandals]
  high-heel: [pumps]
  chelsea-boot: [shoes]
  checked-shield: [shield]
  earrings: [earring]
  gem-pendant: [necklace, pendant, brooch]
  gloves: [glove, gloves]
  prayer-beads: [rosary]
  safety-pin: [clip]

other_names:
  round-potion: [potion, panacea, anodyne, aloevera]
  holy-water: [holy water]
  square-bottle: [bottle, juice, alcohol, dyestuffs, dyestuff, detrimindexta, karvodailnirol]
  book-cover: [album, book, diary]
  present: [gift]
  ticket: [ticket, coupon]
  locked-chest: [box]
  tied-scroll: [scroll, amulet]
  tree-branch: [branch]
  fairy-wings: [fly wing, butterfly wing, moth wings]
  bat-wing: [wing]
  herbs-bundle: [herb, stem, shoot, hinalle, aloe, ment, plant, grass]
  linden-leaf: [leaf, leaflet]
  clover: [clover]
  flowers: [flower, blossom, bouquet]
  shiny-apple: [apple]
  banana: [banana]
  grapes: [grape]
  carrot: [carrot]
  potato: [potato]
  lemon: [lemon, orange]
  strawberry: [strawberry]
  cherry: [berry, fruit]
  plant-seed: [seed]
  acorn: [acorn]
  pumpkin: [pumpkin]
  meat: [meat, feed, food]
  honey-jar: [honey, jelly]
  milk-carton: [milk]
  wrapped-sweet: [candy, chocolate]
  cake-slice: [cake, cookie]
  mushroom: [spore, mushroom]
  magnifying-glass: [magnifier]
  ore: [elunium, oridecon, ore, phracon, emveretarcon]
  metal-bar: [iron, steel]
  gold-bar: [gold]
  coal-pile: [coal]
  anvil: [anvil]
  cut-diamond: [diamond, crystal, gemstone, ruby, sapphire, topaz, opal, zircon, jewel]
  emerald: [emerald, garnet, amethyst, aquamarine, sardonyx]
  oyster-pearl: [pearl]
  crystal-growth: [emperium, jellopy, garlet, scell, zargon]
  fire-gem: [red blood, flame heart]
  floating-crystal: [wind of verdure, green live, mystic frozen, rough wind, great nature]
  powder: [dust, powder, starsand, crumb, sand, grit]
  log: [trunk, log, wood, wooden]
  plant-roots: [root]
  feather: [feather, fluff, plumage]
  dripping-goo: [mucus, liquid, resin, ink]
  spider-web: [cobweb, webfoot]
  animal-hide: [skin, leather, bearskin, fur]
  fish-scales: [scale, scales, gill, fin]
  spiral-shell: [shell, conch, chrysalis]
  fangs: [tooth, teeth, fang, canine, jaw, jaws]
  claws: [claw, nail, talon, nipper, scythe]
  bull-horns: [horn]
  crossed-bones: [bone, skull]
  fox-tail: [tail]
  curled-tentacle: [tentacle, tongue, feeler]
  hair-strands: [hair, mane]
  heart-organ: [heart]
  bandage-roll: [bandage]
  rolled-cloth: [fabric, cloth, clothing]
  voodoo-doll: [doll]
  big-egg: [egg, spawn]
  lantern: [lantern, lamp]
  diamond-ring: [ring]
  key: [key]
  two-coins: [coin, voucher]
  stone-pile: [stone, rock]

monster_races:
  Formless: slime
  Undead: shambling-zombie
  Brute: wolf-head
  Plant: carnivorous-plant
  Insect: scarab-beetle
  Fish: tropical-fish
  Demon: imp
  Demihuman: barbarian
  Angel: angel-wings
  Dragon: dragon-head

monster_names:
  big-egg: [egg, pupa, eggyra]
  slime: [poring, poporing, drops, marin, angeling, ghostring, deviling, mastering, metaling]
  rabbit: [lunatic, eclipse]
  caterpillar: [fabre]
  centipede: [argiope]
  earth-worm: [hode, wormtail]
  fly: [chonchon, fly]
  bee: [hornet, mistress]
  butterfly: [creamy, dustiness]
  cricket: [rocker, metaller, vocal]
  praying-mantis: [mantis]
  ant: [andre, deniro, piere, vitata, maya]
  long-legged-spider: [argos]
  scorpion: [scorpion]
  frog: [frog, toad]
  snake: [snake, boa, anacondaq, winder, sidewinder, isis]
  gecko: [frilldora]
  chicken: [picky]
  ostrich: [peco]
  vulture: [condor]
  bat: [familiar, drainliar]
  boar: [savage]
  rat: [tarou]
  mole: [martin]
  hedgehog: [caramel]
  squirrel: [coco]
  raccoon-head: [smokie]
  monkey: [yoyo, choco]
  bear-head: [bigfoot]
  tiger-head: [eddga]
  fox-head: [moonlight, nine tail]
  horse-head: [nightmare]
  minotaur: [minorous]
  snail: [ambernite]
  crab: [vadon, crab]
  shrimp: [kukre]
  jellyfish: [marina, plankton]
  giant-squid: [marse, hydra]
  seahorse: [marc]
  mermaid: [obeaune]
  spiral-shell: [cornutus, shellfish]
  mushroom-gills: [spore, mushroom]
  evil-tree: [willow]
  cactus: [muka]
  sprout: [plant]
  pumpkin-lantern: [jakk]
  rock-golem: [golem, sandman]
  skeleton: [skeleton, skel]
  mummy-head: [mummy, osiris, verit]
  pharoah: [pharaoh]
  pirate-skull: [drake]
  ghost: [whisper]
  flame: [horong, kaho]
  orc-head: [orc]
  goblin-head: [goblin]
  witch-face: [bathory]
  black-knight-helm: [knight, raydric, doppelganger]
  daemon-skull: [baphomet]
  fried-eggs: [magnolia]
