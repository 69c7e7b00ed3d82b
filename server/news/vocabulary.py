"""Model-labelled phrase lists for classifying stories. Case and accents are not significant."""


def split_phrases(text: str) -> list[str]:
    return [phrase.strip() for phrase in text.split(",")]


TOURNAMENT_PHRASES = split_phrases("World Cup, WorldCup, WC 2026, WC26")

OTHER_COMPETITION_PHRASES = split_phrases("""
    women, womens, ladies, Lionesses, Matildas, USWNT, WSL, NWSL,
    U17, U17s, U19, U19s, U20, U20s, U21, U21s, U23, U23s, U-17, U-19, U-20, U-21, U-21s, U-23,
    under-17, under-17s, under-19, under-19s, under-20, under-20s, under-21, under-21s, under-23,
    Club World Cup, 2027 World Cup, 2030 World Cup, 2034 World Cup, World Cup 2027,
    World Cup 2030, World Cup 2034, Euro 2028, Nations League, Olympics, Olympic Games,
    cricket, rugby, futsal, beach soccer, T20, ODI, Grand Prix
""")

# These make a transfer story on their own.
TRANSFER_PHRASES = split_phrases("transfer, transfers, loan, gossip, release clause, free agent")

# These make a transfer story beside the name of a club.
DEAL_PHRASES = split_phrases("""
    sign, signs, signed, signing, signings, bid, bids, deal, fee, contract, join, joins, joining,
    move, sell, sale, buy, swoop, eye, interest, interested, linked, offer, talks, target, targets
""")

# Club competitions, and the spellings that headlines use for the clubs that the squads list.
CLUB_PHRASES = split_phrases("""
    Premier League, Champions League, Europa League, Conference League, FA Cup, EFL, La Liga,
    LaLiga, Serie A, Bundesliga, Ligue 1, MLS, Liga MX, Saudi Pro League, Scottish Premiership,
    Man City, Man Utd, Man United, Red Devils, Spurs, Tottenham, Newcastle, West Ham, Wolves,
    Leeds, Brighton, Villa, Forest, Palace, Barca, Atletico, Bayern, Dortmund, Leverkusen, PSG,
    Inter, Juve
""")

# Phrases that contain the name of a nation and mean something else.
UNRELATED_PHRASES = split_phrases("""
    New Mexico, Mexico City, Gulf of Mexico, New England, North Korea, Korea DPR, DPR Korea,
    Panama City, Little Haiti, Tour de France, Stade de France, Air Canada, Qatar Airways,
    Qatar 2022, Michael Jordan, Simon Jordan, Joe Jordan, Air Jordan, Tom Holland
""")

# Nations that are also given names.
GIVEN_NAMES = split_phrases("Jordan")

# Short names that are unique in the squads, but are ordinary words, places, given names, or
# shared with other people in football. These players are recognised by their full name only.
AMBIGUOUS_SHORT_NAMES = split_phrases("""
    Ade, Aguirre, Alonso, Anderson, Anton, Banza, Basic, Basil, Beach, Bell, Berg, Bonny, Brady,
    Brown, Buchanan, Bueno, Burgess, Burn, Christie, Cross, Cubas, Curtis, Davies, Davis,
    Experience, Ferguson, Fletcher, Fortune, Foster, Franco, Freeman, Gallardo, Gill, Goodman,
    Gross, Gusto, Hansen, Harvey, Holes, Irvine, Italiano, Jo, Johnston, Jones, Just, Keller,
    Kelly, Lang, Lira, Lopez, Margaritha, Martha, Mauricio, McKenna, McKenzie, McLean, Miller,
    Mina, Moro, Oh, Old, Park, Patterson, Payne, Pepe, Plata, Providence, Randall, Richards,
    Robertson, Rogers, Room, Rosa, Saber, Samba, Simeone, Singh, Son, Song, Sow, Stewart, Stiller,
    Til, Timber, Trafford, Trusty, Turner, Valle, Wood, Wright, Yang
""")
