openapi: 3.0.3
info:
  title: Pennant API
  version: 1.0.0
paths:
  /api/v1/devices:
    post:
      operationId: registerDevice
      description: Registers a push token. A known token's registration is replaced.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceCredentials'
          description: ''
        '400':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The messages for each invalid field.
        '429':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The rate limit is exceeded. See `Retry-After`.
  /api/v1/devices/me:
    patch:
      operationId: updateDevice
      description: Changes the given fields of the caller's registration.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        '400':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The messages for each invalid field.
        '401':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The credential has expired or has been revoked.
        '429':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The rate limit is exceeded. See `Retry-After`.
    delete:
      operationId: deleteDevice
      description: Deletes the caller's registration and revokes its credentials.
      tags:
      - devices
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The credential has expired or has been revoked.
        '429':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The rate limit is exceeded. See `Retry-After`.
  /api/v1/devices/refresh:
    post:
      operationId: refreshDeviceCredentials
      description: Exchanges a refresh token for a new access token.
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceRefresh'
          description: ''
        '400':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The messages for each invalid field.
        '401':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The credential has expired or has been revoked.
        '429':
          content:
            application/json:
              schema:
                type: object
                additionalProperties: {}
          description: The rate limit is exceeded. See `Retry-After`.
  /api/v1/live:
    get:
      operationId: getLive
      description: The matches in progress. A WebSocket at this path sends the same
        document on each change.
      tags:
      - live
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Live'
          description: ''
  /api/v1/matches/{id}:
    get:
      operationId: getMatch
      description: One match with its timeline, stats and lineups.
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - matches
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/news:
    get:
      operationId: getNews
      summary: Stories of the last 14 days, the nation's first
      parameters:
      - in: query
        name: teamId
        schema:
          type: integer
        description: The nation whose stories come first.
      tags:
      - news
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/News'
          description: ''
        '400':
          description: teamId is not a team
  /api/v1/teams/{id}/journey:
    get:
      operationId: getJourney
      description: A team's matches from group to final, its projected routes and
        what it needs.
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - teams
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Journey'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/teams/{id}/squad:
    get:
      operationId: getSquad
      description: The team's current players, by shirt number, with their tournament
        totals.
      parameters:
      - in: path
        name: id
        schema:
          type: integer
        required: true
      tags:
      - teams
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Player'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/tournament:
    get:
      operationId: getTournament
      description: Teams, matches and standings as one consistent snapshot.
      tags:
      - tournament
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
          description: ''
  /healthz:
    get:
      operationId: getHealth
      description: The state of the database, Redis, the match source and the alert
        outbox.
      tags:
      - healthz
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
components:
  schemas:
    AlertScope:
      enum:
      - MY_TEAM
      - ALL
      type: string
    Device:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/DevicePlatform'
        teamId:
          type: integer
        scope:
          $ref: '#/components/schemas/AlertScope'
        notifyKickoff:
          type: boolean
        notifyGoals:
          type: boolean
        notifyVar:
          type: boolean
        spoilerDelaySeconds:
          allOf:
          - $ref: '#/components/schemas/SpoilerDelaySeconds'
          default: 0
      required:
      - notifyGoals
      - notifyKickoff
      - notifyVar
      - platform
      - scope
      - teamId
    DeviceCredentials:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
      required:
      - access
      - refresh
    DevicePlatform:
      enum:
      - IOS
      - ANDROID
      type: string
    DeviceRefresh:
      type: object
      properties:
        refresh:
          type: string
        access:
          type: string
          readOnly: true
      required:
      - access
      - refresh
    DeviceRefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          $ref: '#/components/schemas/DevicePlatform'
        teamId:
          type: integer
        scope:
          $ref: '#/components/schemas/AlertScope'
        notifyKickoff:
          type: boolean
        notifyGoals:
          type: boolean
        notifyVar:
          type: boolean
        spoilerDelaySeconds:
          allOf:
          - $ref: '#/components/schemas/SpoilerDelaySeconds'
          default: 0
      required:
      - notifyGoals
      - notifyKickoff
      - notifyVar
      - platform
      - scope
      - teamId
      - token
    Error:
      type: object
      properties:
        detail:
          type: string
      required:
      - detail
    EventType:
      enum:
      - GOAL
      - OWN_GOAL
      - PENALTY_GOAL
      - YELLOW
      - RED
      - SUB
      - VAR_DISALLOWED
      - SHOOTOUT_GOAL
      - SHOOTOUT_MISS
      type: string
    Health:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/HealthStatus'
        isDatabaseUp:
          type: boolean
        isRedisUp:
          type: boolean
        isSourceStale:
          type: boolean
        lastPollAgeSeconds:
          type: integer
          nullable: true
        outboxBacklog:
          type: integer
          nullable: true
        disabledJobs:
          type: array
          items:
            type: string
          description: Jobs that are off because their URL setting is empty.
      required:
      - disabledJobs
      - isDatabaseUp
      - isRedisUp
      - isSourceStale
      - lastPollAgeSeconds
      - outboxBacklog
      - status
    HealthStatus:
      enum:
      - OK
      - DEGRADED
      - DOWN
      type: string
    Journey:
      type: object
      description: A team's route through the tournament.
      properties:
        version:
          type: integer
          readOnly: true
          description: The tournament version.
        teamId:
          type: integer
        status:
          allOf:
          - $ref: '#/components/schemas/JourneyStatus'
          description: 'NOT_STARTED: the team''s first match has not kicked off. GROUP_STAGE:
            it has a group match left and is not out; it may be through already. WAITING:
            it has played its group matches and depends on other results. KNOCKOUT:
            it is through and still in; nextMatchId is null until its slot is known.
            KNOCKED_OUT: it is out before the semi-finals; it may have a group match
            left. THIRD_PLACE_MATCH: it lost a semi-final and the third-place match
            is unfinished. PLACED: it finished second, third or fourth. CHAMPIONS:
            it won the final.'
        stage:
          allOf:
          - $ref: '#/components/schemas/Stage'
          description: The current stage, or the stage in which the team went out.
            Never THIRD.
        groupRank:
          type: integer
          nullable: true
          description: Official rank in the group, live scores included. Null until
            the group starts.
        isGroupRankCertain:
          type: boolean
          description: No remaining result can change groupRank.
        finalPosition:
          type: integer
          nullable: true
          description: 1 to 4 for CHAMPIONS and PLACED.
        winsToTitle:
          type: integer
          nullable: true
          description: 1 to 5 for KNOCKOUT, otherwise null.
        championTeamId:
          type: integer
          nullable: true
          description: The winner of the final. Set for every team once the tournament
            is over.
        nextMatchId:
          type: integer
          nullable: true
          description: The match of the NEXT step.
        lastMatchId:
          type: integer
          nullable: true
          description: The match of the last PLAYED step.
        stages:
          type: array
          items:
            $ref: '#/components/schemas/JourneyStage'
          description: 'Always six: GROUP, R32, R16, QF, SF and FINAL.'
        steps:
          type: array
          items:
            $ref: '#/components/schemas/JourneyStep'
          description: 'The three group matches, then the knockout matches once the
            team''s round of 32 slot is certain: up to the final, or up to its defeat.
            A losing semi-finalist''s steps end with the third-place match.'
        projectedRoutes:
          type: array
          items:
            $ref: '#/components/schemas/ProjectedRoute'
          description: The routes for finishing first, second and third. Empty once
            the team is out or steps holds its knockout matches.
        outlook:
          allOf:
          - $ref: '#/components/schemas/Outlook'
          nullable: true
          description: What the team needs. Null when neither part applies.
      required:
      - championTeamId
      - finalPosition
      - groupRank
      - isGroupRankCertain
      - lastMatchId
      - nextMatchId
      - outlook
      - projectedRoutes
      - stage
      - stages
      - status
      - steps
      - teamId
      - version
      - winsToTitle
    JourneyStage:
      type: object
      properties:
        stage:
          $ref: '#/components/schemas/Stage'
        state:
          allOf:
          - $ref: '#/components/schemas/StageState'
          description: ELIMINATED marks the stage in which the team went out, and
            UNREACHED each later one. Every stage of the champions is PASSED.
      required:
      - stage
      - state
    JourneyStatus:
      enum:
      - NOT_STARTED
      - GROUP_STAGE
      - WAITING
      - KNOCKOUT
      - KNOCKED_OUT
      - THIRD_PLACE_MATCH
      - PLACED
      - CHAMPIONS
      type: string
    JourneyStep:
      type: object
      properties:
        matchId:
          type: integer
        stage:
          $ref: '#/components/schemas/Stage'
        state:
          allOf:
          - $ref: '#/components/schemas/StepState'
          description: NEXT is the team's first unfinished match, whether in progress
            or not. A FUTURE knockout step applies only if the team wins the steps
            before it.
        side:
          allOf:
          - $ref: '#/components/schemas/Side'
          description: The team's side of the match.
        opponentTeamId:
          type: integer
          nullable: true
        opponentPlaceholder:
          type: string
          nullable: true
          description: Display text such as "France or Morocco". Null once opponentTeamId
            is known.
        projectedOpponentTeamId:
          type: integer
          nullable: true
          description: The round of 32 opponent as the tables stand, while opponentTeamId
            is null.
        outcome:
          nullable: true
          description: Null until the match is finished. A shoot-out counts as WIN
            or LOSS.
          oneOf:
          - $ref: '#/components/schemas/Outcome'
          - $ref: '#/components/schemas/Null'
      required:
      - matchId
      - opponentPlaceholder
      - opponentTeamId
      - outcome
      - projectedOpponentTeamId
      - side
      - stage
      - state
    LastMatchOutlook:
      type: object
      properties:
        matchId:
          type: integer
        scenarios:
          type: array
          items:
            $ref: '#/components/schemas/OutlookScenario'
          description: WIN, DRAW and LOSS, in order.
      required:
      - matchId
      - scenarios
    Live:
      type: object
      properties:
        version:
          type: integer
          description: The current version of the tournament snapshot.
        sourceStaleSince:
          type: string
          format: date-time
          nullable: true
          description: The time of the last successful poll, once the next one is
            overdue.
        matches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
      required:
      - matches
      - sourceStaleSince
      - version
    Match:
      type: object
      properties:
        id:
          type: integer
        stage:
          $ref: '#/components/schemas/Stage'
        group:
          type: string
          nullable: true
        kickoffUtc:
          type: string
          format: date-time
        venue:
          type: string
        city:
          type: string
        homeTeamId:
          type: integer
          nullable: true
        awayTeamId:
          type: integer
          nullable: true
        homeSlot:
          type: string
          nullable: true
        awaySlot:
          type: string
          nullable: true
        homePlaceholder:
          type: string
          nullable: true
        awayPlaceholder:
          type: string
          nullable: true
        status:
          $ref: '#/components/schemas/MatchStatus'
        elapsed:
          type: integer
          nullable: true
        extra:
          type: integer
          nullable: true
        homeGoals:
          type: integer
          nullable: true
        awayGoals:
          type: integer
          nullable: true
        homePens:
          type: integer
          nullable: true
        awayPens:
          type: integer
          nullable: true
        winnerTeamId:
          type: integer
          nullable: true
        homeRedCards:
          type: integer
        awayRedCards:
          type: integer
        revision:
          type: integer
          description: Rises with any change to the match, its events, its stats or
            its lineups.
      required:
      - awayGoals
      - awayPens
      - awayPlaceholder
      - awayRedCards
      - awaySlot
      - awayTeamId
      - city
      - elapsed
      - extra
      - group
      - homeGoals
      - homePens
      - homePlaceholder
      - homeRedCards
      - homeSlot
      - homeTeamId
      - id
      - kickoffUtc
      - revision
      - stage
      - status
      - venue
      - winnerTeamId
    MatchDetail:
      type: object
      properties:
        match:
          $ref: '#/components/schemas/Match'
        events:
          type: array
          items:
            $ref: '#/components/schemas/MatchEvent'
        stats:
          type: array
          items:
            $ref: '#/components/schemas/MatchStats'
        lineups:
          type: array
          items:
            $ref: '#/components/schemas/MatchLineup'
      required:
      - events
      - lineups
      - match
      - stats
    MatchEvent:
      type: object
      properties:
        id:
          type: string
          description: Unique within the match.
        matchId:
          type: integer
        period:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Period'
          - $ref: '#/components/schemas/Null'
        minute:
          type: integer
        extra:
          type: integer
          nullable: true
        type:
          $ref: '#/components/schemas/EventType'
        teamId:
          type: integer
          description: For OWN_GOAL, the team that is credited with the goal.
        playerId:
          type: integer
          nullable: true
        playerName:
          type: string
          description: Empty if unknown.
        playerShortName:
          type: string
        assistPlayerId:
          type: integer
          nullable: true
        assistName:
          type: string
          nullable: true
        playerOffId:
          type: integer
          nullable: true
        playerOffName:
          type: string
          nullable: true
        secondYellow:
          type: boolean
        kickNumber:
          type: integer
          nullable: true
        isCancelled:
          type: boolean
        goalEventId:
          type: string
          nullable: true
        homeGoals:
          type: integer
          nullable: true
        awayGoals:
          type: integer
          nullable: true
      required:
      - assistName
      - assistPlayerId
      - awayGoals
      - extra
      - goalEventId
      - homeGoals
      - id
      - isCancelled
      - kickNumber
      - matchId
      - minute
      - period
      - playerId
      - playerName
      - playerOffId
      - playerOffName
      - playerShortName
      - secondYellow
      - teamId
      - type
    MatchLineup:
      type: object
      properties:
        matchId:
          type: integer
        teamId:
          type: integer
        formation:
          type: string
        captainPlayerId:
          type: integer
          nullable: true
        starterPlayerIds:
          type: array
          items:
            type: integer
        benchPlayerIds:
          type: array
          items:
            type: integer
        publishedAt:
          type: string
          format: date-time
      required:
      - benchPlayerIds
      - captainPlayerId
      - formation
      - matchId
      - publishedAt
      - starterPlayerIds
      - teamId
    MatchStats:
      type: object
      properties:
        matchId:
          type: integer
        teamId:
          type: integer
        possession:
          type: integer
        shots:
          type: integer
        shotsOnTarget:
          type: integer
        corners:
          type: integer
        fouls:
          type: integer
      required:
      - corners
      - fouls
      - matchId
      - possession
      - shots
      - shotsOnTarget
      - teamId
    MatchStatus:
      enum:
      - SCHEDULED
      - LIVE_1H
      - HT
      - LIVE_2H
      - ET
      - PEN
      - FT
      - POSTPONED
      - SUSPENDED
      type: string
    News:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/NewsItem'
        allFeedsFailed:
          type: boolean
      required:
      - allFeedsFailed
      - items
    NewsItem:
      type: object
      properties:
        id:
          type: string
        outlet:
          type: string
        title:
          type: string
        url:
          type: string
        imageUrl:
          type: string
          nullable: true
        publishedAt:
          type: string
          format: date-time
        teamTags:
          type: array
          items:
            type: integer
      required:
      - id
      - imageUrl
      - outlet
      - publishedAt
      - teamTags
      - title
      - url
    'Null':
      enum:
      - null
    Outcome:
      enum:
      - WIN
      - DRAW
      - LOSS
      type: string
    Outlook:
      type: object
      description: Exactly one of the two parts is set.
      properties:
        lastMatch:
          allOf:
          - $ref: '#/components/schemas/LastMatchOutlook'
          nullable: true
          description: Set before and during the team's last group match, unless it
            is already out.
        thirdPlace:
          allOf:
          - $ref: '#/components/schemas/ThirdPlaceOutlook'
          nullable: true
          description: Set while the team has finished third and waits for other groups.
      required:
      - lastMatch
      - thirdPlace
    OutlookScenario:
      type: object
      properties:
        outcome:
          $ref: '#/components/schemas/Outcome'
        verdict:
          allOf:
          - $ref: '#/components/schemas/Verdict'
          description: THROUGH and OUT hold for every score of every remaining match.
        text:
          type: string
          description: 'Display text of one to three sentences, with no final full
            stop: "Through if Japan don''t beat Sweden. Otherwise out".'
      required:
      - outcome
      - text
      - verdict
    PatchedDeviceRequest:
      type: object
      properties:
        token:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 1024
          pattern: ^[!-~]+$
        platform:
          $ref: '#/components/schemas/DevicePlatform'
        teamId:
          type: integer
        scope:
          $ref: '#/components/schemas/AlertScope'
        notifyKickoff:
          type: boolean
        notifyGoals:
          type: boolean
        notifyVar:
          type: boolean
        spoilerDelaySeconds:
          allOf:
          - $ref: '#/components/schemas/SpoilerDelaySeconds'
          default: 0
    Period:
      enum:
      - 1H
      - HT
      - 2H
      - ET_BREAK
      - ET1
      - ET_HT
      - ET2
      - PEN
      - POST_MATCH
      type: string
    Player:
      type: object
      properties:
        id:
          type: integer
        teamId:
          type: integer
        name:
          type: string
        shortName:
          type: string
        number:
          type: integer
          nullable: true
        position:
          $ref: '#/components/schemas/Position'
        age:
          type: integer
        club:
          type: string
        photoUrl:
          type: string
          nullable: true
          description: A path on this server.
        appearances:
          type: integer
        goals:
          type: integer
        assists:
          type: integer
        rating:
          type: number
          format: double
          nullable: true
        yellow:
          type: integer
        red:
          type: integer
        goalEvents:
          type: array
          items:
            $ref: '#/components/schemas/PlayerGoal'
        matchIds:
          $ref: '#/components/schemas/PlayerMatchIds'
      required:
      - age
      - appearances
      - assists
      - club
      - goalEvents
      - goals
      - id
      - matchIds
      - name
      - number
      - photoUrl
      - position
      - rating
      - red
      - shortName
      - teamId
      - yellow
    PlayerGoal:
      type: object
      properties:
        matchId:
          type: integer
        minute:
          type: integer
        extra:
          type: integer
          nullable: true
        type:
          $ref: '#/components/schemas/EventType'
      required:
      - extra
      - matchId
      - minute
      - type
    PlayerMatchIds:
      type: object
      description: For each total, one match id per occurrence. A client can leave
        out a live match with it.
      properties:
        appearances:
          type: array
          items:
            type: integer
        assists:
          type: array
          items:
            type: integer
        yellow:
          type: array
          items:
            type: integer
        red:
          type: array
          items:
            type: integer
      required:
      - appearances
      - assists
      - red
      - yellow
    Position:
      enum:
      - GK
      - DF
      - MF
      - FW
      type: string
    ProjectedPairing:
      type: object
      properties:
        matchId:
          type: integer
        homeTeamId:
          type: integer
        awayTeamId:
          type: integer
      required:
      - awayTeamId
      - homeTeamId
      - matchId
    ProjectedRoute:
      type: object
      properties:
        groupRank:
          type: integer
          description: 1, 2 or 3.
        isCurrent:
          type: boolean
          description: The team holds groupRank as the table stands. False on every
            route while the team is fourth or its group has not started.
        isPossible:
          type: boolean
          description: False once finished results rule out qualifying at groupRank.
        possibleMatchIds:
          type: array
          items:
            type: integer
          description: Every round of 32 match that groupRank can lead to. Third place
            can have several; steps follow the one that applies as the tables stand.
        steps:
          type: array
          items:
            $ref: '#/components/schemas/JourneyStep'
          description: Round of 32 to final, all FUTURE.
      required:
      - groupRank
      - isCurrent
      - isPossible
      - possibleMatchIds
      - steps
    Qualification:
      enum:
      - UNDECIDED
      - THROUGH
      - OUT
      type: string
    Side:
      enum:
      - HOME
      - AWAY
      type: string
    SpoilerDelaySeconds:
      enum:
      - 0
      - 30
      - 60
      - 120
      type: integer
    Stage:
      enum:
      - GROUP
      - R32
      - R16
      - QF
      - SF
      - THIRD
      - FINAL
      type: string
    StageState:
      enum:
      - PASSED
      - CURRENT
      - UPCOMING
      - ELIMINATED
      - UNREACHED
      type: string
    Standing:
      type: object
      properties:
        group:
          type: string
        teamId:
          type: integer
        rank:
          type: integer
          description: 'Row order: points, goal difference, goals for, the provider''s
            rank.'
        officialRank:
          type: integer
          description: Order under the official rules, head-to-head first.
        thirdPlaceRank:
          type: integer
          nullable: true
          description: 1 to 12 for the team whose officialRank is 3.
        played:
          type: integer
        won:
          type: integer
        drawn:
          type: integer
        lost:
          type: integer
        gf:
          type: integer
        ga:
          type: integer
        points:
          type: integer
        isLive:
          type: boolean
      required:
      - drawn
      - ga
      - gf
      - group
      - isLive
      - lost
      - officialRank
      - played
      - points
      - rank
      - teamId
      - thirdPlaceRank
      - won
    StepState:
      enum:
      - PLAYED
      - NEXT
      - FUTURE
      type: string
    Team:
      type: object
      properties:
        id:
          type: integer
        name:
          type: string
        code:
          type: string
        flagCode:
          type: string
        flagUrl:
          type: string
          nullable: true
        primaryColor:
          type: string
        secondaryColor:
          type: string
        group:
          type: string
        eliminated:
          type: boolean
        qualification:
          $ref: '#/components/schemas/Qualification'
        aliases:
          type: array
          items:
            type: string
        worldRanking:
          type: integer
      required:
      - aliases
      - code
      - eliminated
      - flagCode
      - flagUrl
      - group
      - id
      - name
      - primaryColor
      - qualification
      - secondaryColor
      - worldRanking
    ThirdPlaceOutlook:
      type: object
      properties:
        rank:
          type: integer
          description: Rank among the twelve third-placed teams as the tables stand.
            Eight qualify.
        requiredGroupCount:
          type: integer
          description: How many of openGroups must end with a worse third-placed team.
        openGroups:
          type: array
          items:
            type: string
          description: The unfinished groups whose third-placed team can end above
            or below the team.
        text:
          type: string
          description: 'Display text: "Through if 2 of Groups J, K and L end with
            a worse third-placed team".'
      required:
      - openGroups
      - rank
      - requiredGroupCount
      - text
    Tournament:
      type: object
      properties:
        version:
          type: integer
          description: Rises with a score, status, pairing, schedule or squad, not
            with the clock.
        teams:
          type: array
          items:
            $ref: '#/components/schemas/Team'
        matches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        standings:
          type: array
          items:
            $ref: '#/components/schemas/Standing'
        projectedPairings:
          type: array
          items:
            $ref: '#/components/schemas/ProjectedPairing'
          description: The round of 32 as it stands during the group stage, live scores
            included.
      required:
      - matches
      - projectedPairings
      - standings
      - teams
      - version
    Verdict:
      enum:
      - THROUGH
      - OUT
      - DEPENDS
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
